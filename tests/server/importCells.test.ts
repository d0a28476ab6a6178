import fc from 'fast-check';
import { DateTime } from 'luxon';

import { readCode, splitCodes } from '../../src/services/import/cells/code';
import { CellError } from '../../src/services/import/cells/column';
import { date } from '../../src/services/import/cells/date';
import { quantity } from '../../src/services/import/cells/quantity';

const seeded = { seed: 8, numRuns: 300 };

describe('dates', () => {
    test.each([
        '2027-03-25',
        '2027/3/25',
        '20270325',
        '2027-03-25T23:30:00-05:00',
        '25/03/2027',
        '3/25/2027 12:00:00 AM',
        '25.03.2027',
        '25-Mar-27',
        'Thursday, 25th March 2027',
        'Mar 25, 2027'
    ])('%s has one reading', (text) => expect(date.read(text, {})).toBe('2027-03-25'));

    test('one with two readings is refused until the order is given', () => {
        expect(() => date.read('01/02/2027', {})).toThrow('could be 2027-02-01 or 2027-01-02. Say which with --dates');
        expect(date.read('01/02/2027', { dates: 'dmy' })).toBe('2027-02-01');
        expect(date.read('01/02/2027', { dates: 'mdy' })).toBe('2027-01-02');
        expect(() => date.read('25/03/2027', { dates: 'mdy' })).toThrow('is not a date');
    });

    test.each(['2027-02-30', 'March 2027', 'soon', '1/2/3'])('%s is refused', (text) =>
        expect(() => date.read(text, {})).toThrow('is not a date')
    );

    test.each([
        '0000-00-00',
        '00.00.0000',
        '0001-01-01T00:00:00',
        '1/1/1753',
        '1900-01-01 00:00:00.000',
        '31.12.9999',
        '1970-01-01'
    ])('%s stands for no date', (text) => expect(date.read(text, {})).toBeUndefined());

    test('a count of days is named as one', () => expect(() => date.read('46471', {})).toThrow('count of days'));

    test('a date is read rightly or refused, never misread', () => {
        const formats = fc.constantFrom('dd/MM/yyyy', 'M/d/yyyy', 'd.M.yy', 'MM-dd-yy', 'd MMM yy', 'MMMM d, yyyy');
        const property = fc.property(fc.nat(4000), formats, (days, format) => {
            const day = DateTime.utc(2025, 1, 1, { locale: 'en' }).plus({ days });
            let outcome: unknown;
            try {
                outcome = date.read(day.toFormat(format), {});
            } catch (error) {
                outcome = (error as CellError).message;
            }
            expect(outcome).toContain(day.toISODate());
        });
        fc.assert(property, seeded);
    });
});

describe('codes', () => {
    test.each(['03-Apr', 'Mar-21', '3-Apr-21', '03. Apr', '01/02/2027', '1/25/27', '01.02.2027', '2027-02-01'])(
        '%s is a date, unless the file marks it as text',
        (text) => {
            expect(() => readCode(text, 100, {})).toThrow('was turned into a date');
            expect(readCode(text, 100, { isMarkedAsText: true })).toBe(text);
        }
    );

    test('a whole number that has gained a point is refused', () =>
        expect(() => readCode('104500.0', 100, {})).toThrow('was turned into a decimal'));

    test.each(['MAR-21', '40.00.091', '10-12-14', '1/2', '2001-1-1', '12E34', '40.05.2027'])('%s is kept', (text) =>
        expect(readCode(text, 100, {})).toBe(text)
    );

    test('a list is read back whatever is typed between its codes', () => {
        const codes = fc.array(fc.stringMatching(/^([A-Z]{1,3}[- ]?)?\d{4,8}([-./]\d\d)?$/), { minLength: 1 });
        const property = fc.property(codes, fc.constantFrom(',', ', ', ';', ' ; ', ' / '), (given, separator) => {
            expect(splitCodes(given.join(separator))).toEqual(given);
        });
        fc.assert(property, seeded);
        expect(splitCodes('SEAL-8,5, n/a')).toEqual(['SEAL-8,5']);
    });

    test.each(['123,456', 'OLD-7701 OLD-7702'])('%s is not guessed at', (text) =>
        expect(() => splitCodes(text)).toThrow('one number or several')
    );
});

describe('quantities', () => {
    test.each([
        '1200',
        '+1200',
        '1200.0',
        '1200,00',
        '1 200',
        "1'200",
        '1,200.00',
        '1.200,00',
        '1.200E+03',
        '１２００'
    ])('%s is 1200', (text) => expect(quantity.read(text, {})).toBe(1200));

    test('one with two readings is refused until the decimal mark is given', () => {
        expect(() => quantity.read('1.000', {})).toThrow('could be 1 or 1000');
        expect(quantity.read('1.000', { decimal: 'point' })).toBe(1);
        expect(quantity.read('1.000', { decimal: 'comma' })).toBe(1000);
    });

    test.each([
        ...['-2', "'-2", '−2', '2-', '(2)', '-1.200'].map((text) => [text, 0, 'negative']),
        ['2.5', 2, 'fraction'],
        ['0,75', 0, 'fraction'],
        ['10+', 10, 'atLeast'],
        ['> 10 pcs', 10, 'atLeast'],
        ['7E+00', 7, 'exponent']
    ])('%s is %d, and is counted as %s', (text, value, what) => {
        const tally = jest.fn();
        expect([quantity.read(String(text), { tally }), tally.mock.calls]).toEqual([value, [[what]]]);
    });

    test.each(['1.2E+03', '0x10', '<5', '5-10', '-', 'yes', '99999999999'])('%s is refused', (text) =>
        expect(() => quantity.read(text, {})).toThrow(CellError)
    );

    test.each([
        ['en-GB', 'point'],
        ['de-DE', 'comma'],
        ['fr-FR', 'comma'],
        ['de-CH', 'point']
    ] as const)('any count written as in %s is read back', (locale, decimal) => {
        const property = fc.property(fc.nat(), fc.nat(3), (count, minimumFractionDigits) => {
            expect(quantity.read(count.toLocaleString(locale, { minimumFractionDigits }), { decimal })).toBe(count);
        });
        fc.assert(property, seeded);
    });
});
