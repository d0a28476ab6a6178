// A drawn plate as a phone would see it after years in a kitchen.
import times from 'lodash/times';
import sharp from 'sharp';

import { SeededRandom } from '../../../src/demo/random';
import { PLATE_HEIGHT, PLATE_WIDTH, plateArtwork, type PlateFacts } from './artwork';

const [WIDTH, HEIGHT] = [1280, 960];

function grime(random: SeededRandom, wear: number) {
    const point = () => [random.between(0, PLATE_WIDTH), random.between(0, PLATE_HEIGHT)];
    const spot = (radius: number, style: string) => {
        const [x, y] = point();
        return `<ellipse cx="${x}" cy="${y}" rx="${radius}" ry="${radius * (0.4 + random.next())}" ${style}/>`;
    };
    return [
        '<radialGradient id="grease"><stop stop-color="#4a3512" stop-opacity="0.6"/><stop offset="1" stop-color="#4a3512" stop-opacity="0"/></radialGradient>',
        ...times(wear * 12, () => spot(random.between(40, 200), 'fill="url(#grease)"')),
        ...times(wear * 140, () => spot(random.between(1, 4), 'fill="#33260f" opacity="0.6"')),
        ...times(wear * 10, () => `<path d="M${point()} L${point()}" stroke="#999" stroke-width="1.5" opacity="0.7"/>`)
    ].join('');
}

/** A JPEG, with perspective, glare, blur, grime and low contrast up to `hardship` (0 to 1), and perhaps turned. */
export async function photographPlate(facts: PlateFacts, seed: number, { hardship = 1, quarterTurns = 0 } = {}) {
    const random = new SeededRandom(seed);
    const some = () => random.next() * hardship;
    const eitherWay = () => (random.next() * 2 - 1) * hardship;
    const svg = plateArtwork(facts, random).replace('</svg>', `${grime(random, some())}</svg>`);
    const plate = await sharp(Buffer.from(svg)).blur(0.6).ensureAlpha().raw().toBuffer();

    const [slant, tiltX, tiltY] = [eitherWay() * 0.22, eitherWay() * 0.00035, eitherWay() * 0.00045];
    const distance = 0.95 + some() * 0.75;
    const contrast = 1 - some() * 0.65;
    const glare = { x: WIDTH * (0.5 + eitherWay() * 0.3), y: HEIGHT * (0.5 + eitherWay() * 0.3), power: some() * 0.9 };
    const [steel, noise] = [random.between(60, 170), 4 + some() * 16];
    const photo = Buffer.alloc(WIDTH * HEIGHT * 3);
    const [cos, sin] = [Math.cos(slant) * distance, Math.sin(slant) * distance];
    for (let y = 0; y < HEIGHT; y++) {
        const brushed = steel + random.next() * 14;
        for (let x = 0; x < WIDTH; x++) {
            const across = x - WIDTH / 2;
            const down = y - HEIGHT / 2;
            const depth = 1 + across * tiltX + down * tiltY;
            const u = Math.round((across * cos + down * sin) / depth + PLATE_WIDTH / 2);
            const v = Math.round((down * cos - across * sin) / depth + PLATE_HEIGHT / 2);
            const source = (v * PLATE_WIDTH + u) * 4;
            const isPlate = u >= 0 && u < PLATE_WIDTH && v >= 0 && v < PLATE_HEIGHT && plate[source + 3] === 255;
            const shine = glare.power * Math.exp(-((x - glare.x) ** 2 / 90_000 + (y - glare.y) ** 2 / 25_000));
            const grain = (random.next() - 0.5) * noise;
            for (let channel = 0; channel < 3; channel++) {
                const dimmed = 110 + ((isPlate ? plate[source + channel] : brushed) - 110) * contrast;
                photo[(y * WIDTH + x) * 3 + channel] = Math.max(
                    0,
                    Math.min(255, dimmed + (255 - dimmed) * shine + grain)
                );
            }
        }
    }
    return sharp(photo, { raw: { width: WIDTH, height: HEIGHT, channels: 3 } })
        .blur(0.5 + some() * 1.7)
        .rotate(quarterTurns * 90)
        .jpeg({ quality: 80 })
        .toBuffer();
}
