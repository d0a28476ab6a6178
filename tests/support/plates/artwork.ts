// A rating plate as it left the factory, as SVG.
import escape from 'lodash/escape';
import times from 'lodash/times';

import type { SeededRandom } from '../../../src/demo/random';

export const [PLATE_WIDTH, PLATE_HEIGHT] = [1000, 620];

export interface PlateFacts {
    manufacturer: string;
    model: string;
    serial: string;
}

type Field = [label: string, value: string];

const FONTS = [
    'Liberation Sans',
    'Liberation Sans Narrow',
    'Liberation Mono',
    'Liberation Serif',
    'DejaVu Sans',
    'DejaVu Sans Mono',
    'Nimbus Sans Narrow',
    'URW Gothic'
];
const FINISHES = [
    { ground: '#c9ccd0', ink: '#16181b' },
    { ground: '#f3f2ee', ink: '#111111' },
    { ground: '#1b1c1f', ink: '#d9dbde' },
    { ground: '#a9adb2', ink: '#45484d' },
    { ground: '#1d3f7a', ink: '#e6e9ee' },
    { ground: '#c9b26b', ink: '#2b2413' }
];
const LABELS = [
    ['MODEL', 'SERIAL'],
    ['MODEL NO.', 'SERIAL NO.'],
    ['Model:', 'S/N:'],
    ['Mod.', 'Matr.'],
    ['Type', 'Ser. No.'],
    ['Typ', 'Serien-Nr.'],
    ['MODEL / MODÈLE', 'SERIAL / SÉRIE'],
    ['Model Number', 'Serial Number'],
    ['M/N', 'S/N']
];
const SMALL_PRINT = [
    'FOR COMMERCIAL USE ONLY',
    'Disconnect from the supply before servicing',
    'CONFORMS TO UL STD 197 AND NSF/ANSI 4',
    '1400 Foundry Road, Unit 12',
    'Made in Italy  IPX4  EN 60335-1',
    'DESIGN PRESSURE HIGH 312 LOW 140 PSIG'
];

export function serialFrom(random: SeededRandom) {
    const shape = random.pick(['########', 'A#########', '##-####-###', 'AA######A', '####A#####']);
    return shape.replace(/[#A]/g, (kind) => random.pick([...(kind === '#' ? '0123456789' : 'ACEFHKLMNPRTVWX')]));
}

function ratingsFrom(random: SeededRandom): Field[] {
    const ratings: Field[] = [
        ['VOLTS', random.pick(['115', '120', '208-240', '230', '400 3N~'])],
        ['HZ', random.pick(['50', '60', '50/60'])],
        ['AMPS', (random.between(12, 480) / 10).toFixed(1)],
        ['WATTS', String(random.between(3, 120) * 50)],
        random.pick<Field>([
            ['PHASE', random.pick(['1', '3'])],
            ['REFRIG.', random.pick(['R134a', 'R404A', 'R290'])]
        ]),
        ['DATE', `${random.between(1, 12)}/${random.between(1998, 2025)}`]
    ];
    return ratings.slice(0, random.between(3, ratings.length));
}

export function plateArtwork({ manufacturer, model, serial }: PlateFacts, random: SeededRandom) {
    const { ground, ink } = random.pick(FINISHES);
    const [modelLabel, serialLabel] = random.pick(LABELS);
    const printed = `font-family="${random.pick(FONTS)}, sans-serif"`;
    const stamped = `font-family="${random.pick(FONTS)}, sans-serif" font-weight="${random.pick([400, 700])}"`;
    const logo = `font-family="${random.pick(FONTS)}, sans-serif" font-weight="700" font-style="${random.pick(['normal', 'italic'])}"`;
    const ratings = ratingsFrom(random);
    const identity: Field[] = [
        [modelLabel, model],
        [serialLabel, serial]
    ];

    /** Shrunk, if need be, to fit its room. */
    const text = (words: string, x: number, y: number, size: number, room: number, face = printed) =>
        `<text x="${x}" y="${y}" font-size="${Math.min(size, room / words.length / 0.72)}" ${face}>${escape(words)}</text>`;
    const frame = (x: number, y: number, width: number, height: number) =>
        `<rect x="${x}" y="${y}" width="${width}" height="${height}" fill="none" stroke="${ink}" stroke-width="2"/>`;
    const isFramed = random.chance(0.5);

    function across(fields: Field[], y: number, size: number, labelPlace: 'beside' | 'above') {
        const width = 880 / fields.length;
        return fields.map(([label, value], place) => {
            const x = 60 + place * width;
            if (labelPlace === 'above') {
                const cell = isFramed ? frame(x - 10, y - 34, width, 104) : '';
                return text(label, x, y - 6, 22, width - 20) + text(value, x, y + 50, size, width - 20, stamped) + cell;
            }
            const indent = Math.min(270, width * 0.45);
            const box = isFramed ? frame(x + indent - 10, y - size - 2, width - indent, size + 20) : '';
            return (
                text(label, x, y, 28, indent - 16) +
                text(value, x + indent, y, size, width - indent - 20, stamped) +
                box
            );
        });
    }

    const ratingLine = ratings.map(([label, value]) => `${value} ${label}`).slice(0, 4);
    const layouts = [
        () => [
            identity.map((field, row) => across([field], 205 + row * 80, 44, 'beside')),
            [ratings.slice(0, 3), ratings.slice(3)].map((fields, row) => across(fields, 370 + row * 70, 30, 'beside'))
        ],
        () => [across(identity, 200, 42, 'above'), across(ratings, 340, 30, 'above')],
        () => [
            across(ratings, 180, 30, 'above'),
            identity.toReversed().map((field, row) => across([field], 284 + row * 104, 42, 'above'))
        ],
        () => [
            identity.map((field, row) => text(field.join(' '), 60, 200 + row * 62, 40, 880, stamped)),
            text(ratingLine.join('  '), 60, 330, 30, 880, stamped),
            times(70, (bar) => `<rect x="${60 + bar * 8}" y="370" width="${random.between(2, 6)}" height="80"/>`)
        ],
        // Some makers print the model large, with no label.
        () => [
            text(model, 60, 230, 64, 880, stamped),
            across([identity[1]], 320, 34, 'beside'),
            text(ratingLine.join('  '), 60, 410, 28, 880)
        ]
    ];
    const maker = random.chance(0.6) ? manufacturer.toUpperCase() : manufacturer;
    const firstNotice = random.between(0, SMALL_PRINT.length - 1);
    const shapes = [
        `<rect width="${PLATE_WIDTH}" height="${PLATE_HEIGHT}" rx="24" fill="${ground}"/>`,
        [26, PLATE_WIDTH - 26].map((x) => [26, PLATE_HEIGHT - 26].map((y) => `<circle cx="${x}" cy="${y}" r="10"/>`)),
        text(maker + random.pick(['', '', '', ' Inc.', ' GmbH', ' S.p.A.']), 60, 108, 68, 880, logo),
        random.pick(layouts)(),
        SMALL_PRINT.slice(firstNotice, firstNotice + 3).map((words, row) => text(words, 60, 512 + row * 32, 21, 700)),
        text(random.pick(['CE', 'NSF', 'UL']), 820, 570, 52, 130, logo)
    ];
    return `<svg xmlns="http://www.w3.org/2000/svg" width="${PLATE_WIDTH}" height="${PLATE_HEIGHT}" fill="${ink}">${shapes.flat(4).join('')}</svg>`;
}
