import fc from 'fast-check';

import { excerptOf, namePatternsOf, pageHasWords, queryWordsOf, termsIn } from '../../contract/manualSearch';
import { linkedNumbersIn, printedNumbersIn } from '../../contract/printedNumbers';

const SEEDED = { seed: 4, numRuns: 300 };
const keysIn = (text: string, page = 1) => printedNumbersIn(text, page).map(({ key }) => key);

describe('printed numbers', () => {
    it.each([
        ['Fit (AB-1234).', 'ab1234'],
        ['AB–1234, then', 'ab1234'],
        ['40.00.091P', '4000091p'],
        ['3014.0162', '30140162'],
        ['00-917676', '00917676'],
        ['HAF-QIN/EXP', 'hafqinexp'],
        ['7 TX40 Valve', 'tx40'],
        ['00123 Wheel', '00123'],
        ['5001A', '5001a'],
        ['44551 V-belt', '44551'],
        ['Part no. 2019', '2019'],
        ['P/N: 482', '482'],
        ['4 87 01 123 Pump', '87 01 123']
    ])('reads %s', (text, key) => {
        expect(keysIn(text)).toContain(key);
    });

    it.each([
        ...['12', 'E42', 'Page 1204', 'see pages 112-114', '12/140', '4.2.1.3', 'thermostat', 'on/off'],
        ...['2019', '2018–2021', '12.03.2019', '2019-03-12', '03/2019', '149.50', '£1200'],
        ...['230V', '220-240V', '50/60Hz', '230V/50Hz', '400V/3N/50Hz', '400/3/50', '12.5A', '18.5kW', '600x400mm'],
        ...['3000 W', '1400 rpm', '1100°C', '45000 BTU', 'IPX5', 'R404A', 'R290']
    ])('skips %s', (text) => {
        expect(keysIn(text)).toEqual([]);
    });

    it("skips a standard's number and the page's own", () => {
        expect(keysIn('EN 60335')).not.toContain('60335');
        expect([keysIn('1204', 1204), keysIn('1204', 7)]).toEqual([[], ['1204']]);
    });

    it('marks the longest linked reading, without overlaps', () => {
        const text = 'Use 3102 4550 or AB-1234';
        const marked = linkedNumbersIn(text, 1, new Set(['3102', '3102 4550', '4550', 'ab1234']));
        expect(marked.map(({ start, end }) => text.slice(start, end))).toEqual(['3102 4550', 'AB-1234']);
    });
});

describe('words of a page', () => {
    const pageText = fc.string({ unit: fc.constantFrom(...'aEs42 -./\néßİ水𠀀%(\u0301'), maxLength: 120 });

    it('finds any page by any stretch that it is indexed by', () => {
        fc.assert(
            fc.property(pageText, (text) => {
                for (const { term, start, end } of termsIn(text)) {
                    const words = queryWordsOf(text.slice(start, end));
                    expect(pageHasWords(text, words)).toBe(true);
                    const { snippet, match } = excerptOf(text, words);
                    if (term) expect(snippet).toContain(match);
                }
            }),
            SEEDED
        );
    });

    it('takes any query as text', () => {
        fc.assert(
            fc.property(fc.string({ unit: 'grapheme' }), (query) => {
                for (const pattern of namePatternsOf(query))
                    expect(pattern).toMatch(/^(?:\^\$|[\p{L}\p{M}\p{N} ?]+)$/u);
            }),
            SEEDED
        );
    });

    it("starts a snippet at the match's own line", () => {
        expect(excerptOf('E41 Door open\nE42 No water', queryWordsOf('e42')).snippet).toBe('E42 No water');
    });

    it('cuts a snippet at whole words around the code', () => {
        const text = `boiler ${'lorem ipsum '.repeat(20)}E42 means ${'dolor sit '.repeat(20)}`;
        expect(excerptOf(text, queryWordsOf('boiler e42')).snippet).toMatch(
            /^…(lorem|ipsum).* E42 means .*(dolor|sit)…$/
        );
    });
});
