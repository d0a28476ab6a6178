import fc from 'fast-check';

import { layoutOf } from '../../src/services/diagrams/pageLayout';
import { turned } from '../../src/services/recognition/geometry';
import { wordsOfRun } from '../../src/services/recognition/words';

const PAGE = { width: 2000, height: 2000 };
const NAMES = ['Door gasket', '2 cup filter', 'Element 230V 1500W', 'O-ring 6,07 x 1,78', 'Screw M5x12', 'Valve'];

/** Text laid out by its spaces, six points a letter. A line is half a row, so that a cell can stand between two. */
function rowsIn(text: string, angle = 0) {
    const words = text.split('\n').flatMap((line, index) => {
        const start = turned({ x: 40, y: 40 + index * 6 }, angle);
        return wordsOfRun({
            text: line,
            x: start.x + 1000,
            y: start.y + 1000,
            width: line.length * 6,
            size: 10,
            angle
        });
    });
    return layoutOf(words, PAGE).tables.flatMap(({ rows }) => rows.map((row) => Object.values(row).join(' | ')));
}

test('a table is read in any order of columns, with or without headings, side by side and turned', () => {
    const kinds = ['item', 'number', 'name', 'quantity'] as const;
    const headings = { item: 'Pos.', number: 'Code', name: 'Description', quantity: 'Qty' };
    const numbers = ['0#1234', 'X3845#-SER', '40.0#.091', 'AB 62005#', '00-91767#', '138 813 988#'];
    const layouts = fc.record({
        order: fc.shuffledSubarray([...kinds], { minLength: 4 }),
        pattern: fc.constantFrom(...numbers),
        count: fc.integer({ min: 4, max: 5 }),
        across: fc.integer({ min: 1, max: 2 }),
        hasHeadings: fc.boolean(),
        quarters: fc.integer({ min: 0, max: 3 })
    });
    fc.assert(
        fc.property(layouts, ({ order, pattern, count, across, hasHeadings, quarters }) => {
            const parts = Array.from({ length: count * across }, (_, index) => ({
                item: index === 2 ? '2a' : String(index + 1),
                number: pattern.replace('#', String(index)),
                name: NAMES[index % NAMES.length],
                quantity: '21412'[index % 5]
            }));
            const lineOf = (part: typeof headings) =>
                order.map((kind) => part[kind].padEnd(kind === 'name' ? 22 : 15)).join('');
            const lines = parts.slice(0, count).map((_, row) =>
                parts
                    .filter((__, index) => index % count === row)
                    .map(lineOf)
                    .join('')
            );
            const text = [...(hasHeadings ? [lineOf(headings).repeat(across)] : []), ...lines].join('\n\n');
            expect(rowsIn(text, (quarters * Math.PI) / 2)).toEqual(
                parts.map(({ item, number, name }) => `${item} | ${number} | ${name}`)
            );
        }),
        { seed: 15, numRuns: 300 }
    );
});

test('an item has each of its parts, whether it is printed at their top or in their middle', () => {
    expect(
        rowsIn(`
Item  Description             Part no.

1     Motor, to serial 4400   500100

      Motor, from 4401        500101

2     Capacitor, 115 V        500200

      Capacitor, 230 V        500201

      Door, left              500300
3
      Door, right             500301

      Hose, short             500400

4     Hose, medium            500401

      Hose, long              500402

5     Fan, with its guard     500500

      and three screws

NS    Grease                  500600
`)
    ).toEqual([
        '1 | 500100 | Motor, to serial 4400',
        '1 | 500101 | Motor, from 4401',
        '2 | 500200 | Capacitor, 115 V',
        '2 | 500201 | Capacitor, 230 V',
        '3 | 500300 | Door, left',
        '3 | 500301 | Door, right',
        '4 | 500400 | Hose, short',
        '4 | 500401 | Hose, medium',
        '4 | 500402 | Hose, long',
        '5 | 500500 | Fan, with its guard and three screws',
        ' | 500600 | Grease'
    ]);
});

test('a column of numbers for each voltage gives a row for each, and former numbers give none', () => {
    expect(
        rowsIn(`
Ref  Description  115 V    230 V    Formerly

1    Motor        500100   600100   400100

2    Fan          500200            400200

3    Lamp         500300   600300   400300
`)
    ).toEqual([
        '1 | 500100 | Motor · 115 V',
        '1 | 600100 | Motor · 230 V',
        '2 | 500200 | Fan · 115 V',
        '3 | 500300 | Lamp · 115 V',
        '3 | 600300 | Lamp · 230 V'
    ]);
});

test('a list parted only by single spaces and dots is a table', () => {
    const list = '1. 00-123456 Screw.......4\n\n2. 00-123457 Bracket.....1\n\n3. 00-123458 Side panel..2';
    expect(rowsIn(list)).toEqual(['1 | 00-123456 | Screw', '2 | 00-123457 | Bracket', '3 | 00-123458 | Side panel']);
});

test('a key to a figure and a table of readings are not parts tables', () => {
    expect(rowsIn('Item  Description\n\n1     Switch\n\n2     Lamp\n\n3     Dial')).toEqual([]);
    expect(rowsIn('Degrees  Ohms\n\n10       19900\n\n20       12490\n\n30       8057')).toEqual([]);
});

test('any words at all are read without an error', () => {
    const text = fc.constantFrom('1', '2', '3', '12a', '500100', 'AB-1234', 'Item', 'Part no.', 'Door', '-', '(');
    const place = fc.integer({ min: 0, max: 8 });
    fc.assert(
        fc.property(fc.array(fc.tuple(text, place, place), { maxLength: 60, size: 'max' }), (words) => {
            const placed = words.map(([word, x, y]) => ({
                text: word,
                x: x * 30,
                y: y * 9,
                width: word.length * 5,
                size: 10,
                angle: 0
            }));
            for (const { rows } of layoutOf(placed, PAGE).tables) expect(rows.length).toBeGreaterThan(0);
        }),
        { seed: 15, numRuns: 300 }
    );
});
