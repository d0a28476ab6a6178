import fc from 'fast-check';

import { findInText, joinPageText } from '../../contract/pageText';

const found = (text: string, query: string) => findInText(text, query).map(({ start, end }) => text.slice(start, end));

test('runs are joined with a line break where a line ends', () => {
    const runs = [
        { str: 'Door', hasEOL: false },
        { str: ' gasket', hasEOL: true },
        { str: 'E\x0042', hasEOL: false }
    ];
    expect(joinPageText(runs)).toBe('Door gasket\nE 42');
});

test.each([
    ['Error E42, then e42', 'E42', ['E42', 'e42']],
    ['See page 42', 'E42', []],
    ['Order AB-1234 or AB–1234', 'ab1234', ['AB-1234', 'AB–1234']],
    ['Order AB1234', 'AB-1234', ['AB1234']],
    ['Seal 40.00.091P', '4000091p', ['40.00.091P']],
    ['2.5 bar for 25 s', '25', ['25']],
    ['the door\ngasket', 'door gasket', ['door\ngasket']],
    ['a thermo-\nstat', 'thermostat', ['thermo-\nstat']],
    ['he at once', 'heat', []],
    ['Größe 2, Maß 3, Stufe', 'grosse', ['Größe']],
    ['Größe 2, Maß 3, Stufe', 'stufe', ['Stufe']],
    ['Насос воды', 'насос', ['Насос']],
    ['100% (a+b) [x]', '(a+b)', ['(a+b)']],
    ['Anything', '.*', []],
    ['Anything at all', ' - ', []]
])('in %j, %j finds %j', (text, query, expected) => {
    expect(found(text, query)).toEqual(expected);
});

test('a word is found where it stands, whatever comes before it', () => {
    fc.assert(
        fc.property(fc.string({ unit: 'binary' }), (before) => {
            expect(found(`${before} Thermostat.`, 'thermostat').at(-1)).toBe('Thermostat');
        }),
        { seed: 1 }
    );
});

test('any query is taken as text, and gives spans in order within the page', () => {
    fc.assert(
        fc.property(fc.string({ unit: 'grapheme' }), fc.string({ maxLength: 3 }), (text, query) => {
            const offsets = findInText(text + query, query).flatMap(({ start, end }) => [start, end]);
            expect(offsets).toEqual(offsets.toSorted((a, b) => a - b));
            expect(offsets.filter((offset) => offset < 0 || offset > (text + query).length)).toEqual([]);
        }),
        { seed: 1 }
    );
});
