import fc from 'fast-check';

import { asksAboutFault, matchesWord, namePatternsOf, soughtWordsOf } from '../../contract/manualQuery';
import { excerptOf } from '../../contract/manualSearch';
import { termsIn } from '../../contract/manualWords';
import { findInText } from '../../contract/pageText';
import { linkedNumbersIn, printedNumbersIn } from '../../contract/printedNumbers';

const SEEDED = { seed: 4, numRuns: 300 };
const keysIn = (text: string, page = 1) => printedNumbersIn(text, page).map(({ key }) => key);
const printedAt = (text: string, spans: { start: number; end: number }[]) =>
    spans.map(({ start, end }) => text.slice(start, end));
const linkedIn = (text: string, ...keys: string[]) => linkedNumbersIn(text, 1, new Set(keys)).map(({ key }) => key);
const hasWords = (text: string, query: string) =>
    soughtWordsOf(query).every((word) => termsIn(text).some(({ term }) => matchesWord(term, word)));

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

    it.each(['-', '--', '−', '–', '‑', '- ', '− ', '-\n', '--\n'])(
        'a suffix after %j is part of the number',
        (dash) => {
            for (const [stem, suffix] of [
                ['400100', '27'],
                ['X83427', 'SER'],
                ['024439', 'SP1']
            ]) {
                const [text, key] = [
                    `Fan motor ${stem}${dash}${suffix} for the cabinet`,
                    `${stem}${suffix}`.toLowerCase()
                ];
                expect(linkedIn(text, stem.toLowerCase(), key)).toEqual([key]);
                expect(linkedIn(text, stem.toLowerCase())).toEqual([]);
                expect(hasWords(text, `${stem}-${suffix}`)).toBe(true);
                expect(printedAt(text, findInText(text, `${stem}-${suffix}`))).toEqual([stem + dash + suffix]);
            }
        }
    );

    it.each([
        ['Pump AB 620054 1', ['ab620054', '620054', 'ab6200541'], ['ab620054']],
        ['Pump AB 620054-27', ['ab62005427', 'ab620054'], ['ab62005427']],
        ['Screw HWH 020982', ['020982'], ['020982']],
        ['AB-538098/AB-224104', ['ab538098', 'ab224104'], ['ab538098', 'ab224104']],
        ['AB-538098/\nAB-224104', ['ab538098', 'ab224104'], ['ab538098', 'ab224104']],
        ['538098/224104', ['538098', '538098224104'], ['538098224104']],
        ['400100/27', ['400100'], []],
        ['400100 - 27', ['400100', '40010027'], ['40010027']],
        ['400100 - 2 off', ['400100', '40010027'], ['400100']],
        ['400100\n-27', ['400100', '40010027'], ['40010027']],
        ['AB-\n620054', ['ab620054', '620054'], ['ab620054']],
        ['40.00.\n091P', ['4000091p'], ['4000091p']],
        ['W1031\n6760', ['w10316760'], ['w10316760']],
        ['Fan 400100\n127 Screw', ['400100', '400100127'], ['400100']],
        ['Gasket−038375, 047734- Valve', ['038375', '047734'], ['038375', '047734']]
    ])('%j with the catalogue %j links %j, and Find finds each', (text, catalogued, expected) => {
        expect(linkedIn(text, ...catalogued)).toEqual(expected);
        for (const key of expected) expect(findInText(text, key)).toHaveLength(1);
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
                for (const { start, end } of termsIn(text)) {
                    const { snippet, match } = excerptOf(text, soughtWordsOf(text.slice(start, end)));
                    expect(hasWords(text, text.slice(start, end))).toBe(true);
                    expect(snippet).toContain(match.replace(/\s+/g, ' '));
                }
            }),
            SEEDED
        );
    });

    it.each([
        ['Brush the evapo\nrator', 'evaporator'],
        ['Brush the evapo\u00adrator', 'evaporator'],
        ['Fit a 16 μF capacitor', '16uf'],
        ['A ½" valve, 1,5 kW', '1500 W'],
        ['Sanitizing the tank', 'sanitising'],
        ['Sanitiser pump', 'sanitiz'],
        ['Alarm list', 'errors'],
        ['更换门封条时', '门封条'],
        ['Use AB-538098/AB-224104', 'ab224104'],
        ['Use AB 620054', 'AB-620054'],
        ...['E42', 'E-42', 'E 42', 'Err42', 'E042', 'Error 42', 'FAULT CODE: 42'].flatMap((printed) =>
            ['E42', 'e-42', 'error 42', 'alarm code 42', 'what does E42 mean'].map((query) => [printed, query])
        ),
        ['F07 Door open', 'fault 7'],
        ['Error codes\n2 High torque\n7 Drive motor', 'E7']
    ])('%j is found by %j, and the viewer marks the match', (text, query) => {
        expect(hasWords(text, query)).toBe(true);
        const { match, matchIndex } = excerptOf(text, soughtWordsOf(query));
        expect(findInText(text, match)[matchIndex]).toBeDefined();
    });

    it.each([
        ['Fit a 2.5 µF or 2.5uF capacitor', '25uf'],
        ['E421 and F42', 'E42'],
        ['An error shows after 42 seconds', 'error 42'],
        ['Größe 2', 'E2'],
        ['POS. CODE DESCRIPTION\n7 Shield', 'error 7'],
        ['Error code 3\n1 Switch off\n2 Wait', 'error 2']
    ])('%j is not found by %j', (text, query) => {
        expect(hasWords(text, query)).toBe(false);
    });

    it.each([
        ['E421 Fan\nE42 Probe\nSE42, E42A, error 42', 'E42', ['E42', 'error 42']],
        ['A10, A1, BA1 and a 1 amp fuse', 'A1', ['A1']],
        ['Table 1\nE-1 No water\nE-10 Door\nE1', 'E-1', ['E-1', 'E1']],
        ['400100-27 or 400100', '400100', ['400100']],
        ['230V, 2300 W, 1.230 and 230.5', '230', ['230']],
        ['25, 2.5 and 2 5', '2.5', ['2.5']]
    ])('in %j, Find takes %j whole', (text, query, expected) => {
        expect(printedAt(text, findInText(text, query))).toEqual(expected);
    });

    it('tells a question about a fault from one about a part', () => {
        expect(['E42', 'primaplus error 42', 'h3 alarm'].map(asksAboutFault)).toEqual([true, true, true]);
        expect(['AB-1234', 'screw m5', 'alarm buzzer', 'E42-1100'].filter(asksAboutFault)).toEqual([]);
    });

    it('takes any query as text', () => {
        fc.assert(
            fc.property(fc.string({ unit: 'grapheme' }), (query) => {
                for (const pattern of namePatternsOf(query)) expect(pattern).toMatch(/^(?:\^\$|[a-z\d\P{ASCII} ?]+)$/u);
            }),
            SEEDED
        );
    });

    it("starts a snippet at the match's own line", () => {
        expect(excerptOf('E41 Door open\nE42 No water', soughtWordsOf('e42')).snippet).toBe('E42 No water');
    });

    it('cuts a snippet at whole words around the code', () => {
        const text = `boiler ${'lorem ipsum '.repeat(20)}E42 means ${'dolor sit '.repeat(20)}`;
        expect(excerptOf(text, soughtWordsOf('boiler e42')).snippet).toMatch(
            /^…(lorem|ipsum).* E42 means .*(dolor|sit)…$/
        );
    });
});
