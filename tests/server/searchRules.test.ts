import fc from 'fast-check';

import { barcodeKey, barcodeKeysOf, checkDigitOf, gtinOf, storedBarcode } from '../../contract/barcode';
import { searchKey } from '../../contract/searchKey';
import { lookAlikeKey, nearNumbersOf, pluralFormsOf, typoFormsOf } from '../../contract/searchQuery';

fc.configureGlobal({ seed: 61, numRuns: 300 });

const GS = '\x1d';
const digits = (length: number) => fc.stringMatching(new RegExp(`^[0-9]{${length}}$`));
const checked = (length: number) => digits(length - 1).map((body) => body + checkDigitOf(body));
const anyGtin = fc.oneof(checked(8), checked(12), checked(13), checked(14));

describe('part numbers', () => {
    const piece = fc.tuple(fc.stringMatching(/^[a-z0-9]{1,4}$/), fc.constantFrom(...' -–—./_\u00a0', ''), fc.boolean());

    it('have one key however they are cased and punctuated', () => {
        fc.assert(
            fc.property(fc.array(piece), (pieces) => {
                const written = pieces
                    .map(([text, mark, upper]) => (upper ? text.toUpperCase() : text) + mark)
                    .join('');
                expect(searchKey(written)).toBe(pieces.map(([text]) => text).join(''));
            })
        );
    });

    it('have keys that are their own key', () => {
        fc.assert(
            fc.property(fc.string({ unit: 'grapheme' }), (text) => searchKey(searchKey(text)) === searchKey(text))
        );
    });

    it('look alike across O and 0, I and 1, S and 5, B and 8', () => {
        expect(lookAlikeKey(searchKey('BOSI-7'))).toBe(lookAlikeKey('80517'));
    });

    it('are near any number with one character changed or missing', () => {
        const key = fc.stringMatching(/^[0-9]{2}[a-y0-9]{4,10}$/);
        fc.assert(
            fc.property(key, fc.nat(5), fc.constantFrom('z', ''), (number, at, slip) => {
                expect(nearNumbersOf(number.slice(0, at) + slip + number.slice(at + 1))).toContain(number);
            })
        );
    });
});

describe('words', () => {
    it.each([
        ['gasket', 'gaskets'],
        ['switch', 'switches'],
        ['assembly', 'assemblies'],
        ['knife', 'knives'],
        ['foot', 'feet']
    ])('lead from %s to %s and back', (singular, plural) => {
        expect(pluralFormsOf(singular)).toContain(plural);
        expect(pluralFormsOf(plural)).toContain(singular);
    });

    it('are not corrected when short or part of a number', () => {
        expect([...typoFormsOf('fan'), ...typoFormsOf('230v')]).toEqual([]);
    });
});

describe('barcodes', () => {
    const batch = fc.stringMatching(/^[A-Z0-9]{1,12}$/);
    const wrappings = (gtin: string, lot: string) => [
        gtin,
        `]C101${gtin}10${lot}${GS}21A9`,
        `${GS}01${gtin}`,
        `]d21728010110${lot}${GS}01${gtin}21${lot}`,
        `(01)${gtin}(10)${lot}`,
        `https://maker.example/parts/01/${gtin}/10/${lot}?17=280101`
    ];

    it('reduce to their GTIN however they are wrapped', () => {
        fc.assert(
            fc.property(anyGtin, batch, (code, lot) => {
                const gtin = code.padStart(14, '0');
                for (const scanned of [code, ...wrappings(gtin, lot)]) {
                    expect(gtinOf(scanned)).toBe(gtin);
                    expect(barcodeKeysOf(scanned)).toContain(barcodeKey(code));
                }
            })
        );
    });

    it('have no GTIN when one digit is misread', () => {
        fc.assert(
            fc.property(checked(14), fc.nat(13), fc.integer({ min: 1, max: 9 }), (gtin, at, error) => {
                const misread = gtin.slice(0, at) + ((Number(gtin[at]) + error) % 10) + gtin.slice(at + 1);
                expect([gtinOf(misread), gtinOf(`01${misread}`), gtinOf(`(01)${misread}`)]).toEqual([null, null, null]);
            })
        );
    });

    it('lead from UPC-E to UPC-A and back', () => {
        const layouts = (d: string) => [
            ...['0', '1', '2'].map((mode) => [`${d}${mode}`, `${d.slice(0, 2)}${mode}0000${d.slice(2)}`]),
            [`${d}3`, `${d.slice(0, 3)}00000${d.slice(3)}`],
            [`${d}4`, `${d.slice(0, 4)}00000${d[4]}`],
            ...['5', '9'].map((mode) => [`${d}${mode}`, `${d}0000${mode}`])
        ];
        fc.assert(
            fc.property(digits(5), (body) => {
                for (const [short, long] of layouts(body)) {
                    const check = checkDigitOf(`0${long}`);
                    expect(barcodeKeysOf(`0${short}${check}`)).toContain(barcodeKey(`0${long}${check}`));
                    expect(barcodeKeysOf(`0${long}${check}`)).toContain(barcodeKey(`0${short}${check}`));
                }
            })
        );
    });

    it('are found by scanning whatever was stored', () => {
        const cell = fc.oneof(fc.string({ unit: 'binary-ascii' }), anyGtin);
        fc.assert(
            fc.property(cell, (code) => {
                const stored = storedBarcode.safeParse(code);
                return !stored.success || barcodeKeysOf(code).includes(barcodeKey(stored.data));
            })
        );
    });

    it.each(['5.01235E+12', '5,01235E+12', '5E+12', '--', '1'.repeat(201)])('refuse to store %s', (code) => {
        expect(storedBarcode.safeParse(code).success).toBe(false);
    });

    it.each([
        [' 12E34 ', '12E34'],
        ['0712345678904', '0712345678904'],
        ['(01)05012345678900(10)L7', '05012345678900']
    ])('store "%s" as %s', (code, stored) => {
        expect(storedBarcode.parse(code)).toBe(stored);
    });
});
