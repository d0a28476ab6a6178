import fc from 'fast-check';

import { plateOf } from '../../recognition/plateFields';

/** Lines placed as they stand in the sketch, where two spaces end a line, then turned about the corner. */
function linesIn(sketch: string, angle = 0) {
    return sketch.split('\n').flatMap((row, place) =>
        [...row.matchAll(/\S+(?: \S+)*/g)].map(({ 0: text, index }) => {
            const [x, y] = [(index + text.length / 2) * 10, place * 24];
            const centre = {
                x: x * Math.cos(angle) - y * Math.sin(angle),
                y: x * Math.sin(angle) + y * Math.cos(angle)
            };
            return { text, confidence: 1, box: { ...centre, width: text.length * 10, height: 20, angle } };
        })
    );
}

test.each([
    [
        'NORVALE\nMODELNO.CM100-UK3\nSERIALNO:BK123456G',
        { manufacturer: 'NORVALE', model: 'CM100-UK3', serial: 'BK123456G' }
    ],
    ['Model BB59 S/N 12345', { model: 'BB59', serial: '12345' }],
    ['MODELEF12 230V 50Hz', { model: 'EF12' }],
    ['MODEL NR20', { model: 'NR20' }],
    ['MODEL / MODÈLE    T-49F\nSERIAL / SÉRIE    7712345', { model: 'T-49F', serial: '7712345' }],
    ['Mod.        Matr.\nFX61E3      0412998', { model: 'FX61E3', serial: '0412998' }],
    ['Typ         VOLTS\nSCC 61      400\nSerien-Nr.  E61SH1109', { model: 'SCC 61', serial: 'E61SH1109' }],
    ['Gas type G20\nType B23\nModello: Aurelia 2', { model: 'Aurelia 2' }],
    ['ALWAYS GIVE THE MODEL NO.\nUNIT 12\n\n\nMODEL NO. CHP95', { model: 'CHP95' }],
    ['MODEL 400 SERIES\nSIN:9172R01204', { model: '400 SERIES', serial: '9172R01204' }],
    ['Drain pump\nP/N AB-1234', { model: '', partNumber: 'AB-1234' }],
    ['Part No.   40.00.091P', { partNumber: '40.00.091P' }],
    ['MODULAR SYSTEMS 2000\nFor service ring 0800 1234', { model: '', serial: '' }]
])('%j', (sketch, expected) => {
    for (const angle of [0, 0.2, Math.PI / 2, Math.PI]) {
        expect(plateOf(linesIn(sketch, angle)).fields).toMatchObject(expected);
    }
});

test('a field is always text that was read', () => {
    const word = fc.oneof(fc.constantFrom('MODEL', 'Typ', 'S/N', 'P/N', 'No.', '\n', '  '), fc.string());
    fc.assert(
        fc.property(fc.array(word, { maxLength: 30 }), (words) => {
            const sketch = words.join(' ');
            for (const value of Object.values(plateOf(linesIn(sketch)).fields)) expect(sketch).toContain(value);
        }),
        { seed: 14 }
    );
});
