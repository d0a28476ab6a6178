import uniq from 'lodash/uniq';

import { gtinOf } from '../../contract/barcode';
import { SECTORS } from '../../contract/parts.contract';
import { DEMO_PART_COUNT, generateCatalogue } from '../../src/demo/catalogue/generate';
import { makerAt, MAX_MAKERS } from '../../src/demo/catalogue/makers';

const makers = [...generateCatalogue(DEMO_PART_COUNT)];
const parts = makers.flatMap((maker) => maker.parts);

test('the catalogue is the same on every run', () => {
    expect(JSON.stringify([...generateCatalogue(300)])).toBe(JSON.stringify([...generateCatalogue(300)]));
});

test('the demo has the model whose plate is docs/plate.jpg', () => {
    expect(makers.find(({ name }) => name === 'Abbotsby')?.models).toContainEqual(
        expect.objectContaining({ name: 'Primaplus 100' })
    );
});

test('the demo has every sector and stock state, finished names and valid barcodes', () => {
    expect(uniq(makers.map(({ sector }) => sector))).toEqual(SECTORS);
    const states = parts.map(({ quantity, dueInDays }) =>
        quantity > 5 ? 'in' : quantity ? 'low' : dueInDays ? 'due' : 'out'
    );
    expect(uniq(states).sort()).toEqual(['due', 'in', 'low', 'out']);
    expect(parts.filter(({ name }) => name.includes('{'))).toEqual([]);
    expect(parts.flatMap(({ barcodes }) => barcodes).filter((code) => gtinOf(code) === null)).toEqual([]);
});

test('every withdrawn part has a successor', () => {
    const replaced = parts.flatMap(({ replaces }) => replaces);
    const withdrawn = parts.filter(({ active }) => !active).map(({ partNumber }) => partNumber);
    expect(withdrawn.length).toBeGreaterThan(50);
    expect(replaced).toEqual(expect.arrayContaining(withdrawn));
});

test.each([1, 150, DEMO_PART_COUNT, 20_001])('a catalogue of %i has that many parts, and no name twice', (size) => {
    const all = [...generateCatalogue(size)];
    const numbers = all.flatMap(({ name, parts }) => parts.map(({ partNumber }) => `${name} ${partNumber}`));
    const models = all.flatMap(({ name, models }) => models.map((model) => `${name} ${model.name}`));
    expect(new Set(numbers).size).toBe(size);
    expect(new Set(models).size).toBe(models.length);
});

test('no two makers share a name', () => {
    expect(new Set(Array.from({ length: MAX_MAKERS }, (_, index) => makerAt(index).name)).size).toBe(MAX_MAKERS);
});
