import fc from 'fast-check';

import { highlightRuns } from '../../mobile/src/utils/highlights';

it.each([
    ['AB-12345', 'ab 1234', true, '[AB-1234]5'],
    ['00-917676', 'hobart 9I7676', true, '00-[917676]'],
    ['Pressostat Größe 2', 'grosse press', false, '[Press]ostat [Größe] 2'],
    ['Spring for O-ring', 'ring', false, 'Spring for O-[ring]'],
    ['🔧 Door gasket', 'gasket for door', false, '🔧 [Door] [gasket]'],
    ['Уплотнитель двери', 'двери', false, 'Уплотнитель [двери]'],
    ['Capacitor 16 µF', '16uf', false, 'Capacitor [16 µF]'],
    ['Hinge', '%', false, 'Hinge']
])('marks %s for "%s"', (text, query, isNumber, expected) => {
    const runs = highlightRuns(text, query, isNumber);
    expect(runs.map((run) => (run.isMatch ? `[${run.text}]` : run.text)).join('')).toBe(expected);
});

it('never changes the text', () => {
    const anyText = fc.oneof(fc.string({ unit: 'grapheme' }), fc.string());
    fc.assert(
        fc.property(anyText, fc.nat(5), fc.boolean(), (text, from, isNumber) => {
            const runs = highlightRuns(text, text.slice(from, from + 4), isNumber);
            expect(runs.map((run) => run.text).join('')).toBe(text);
        }),
        { seed: 61 }
    );
});
