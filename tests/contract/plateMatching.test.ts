import { findNames } from '../../catalogue';
import { completedFields, isSurely, machinesOnPlate, partCodesOn, plateQuery } from '../../catalogue/plateReadings';
import { verdictOn } from '../../mobile/src/services/machines/fit.service';
import { copyOf } from '../support/copies';

const readingOf = (lines: string[], fields = {}) => ({
    lines,
    barcodes: [],
    fields: { manufacturer: '', model: '', serial: '', partNumber: '', ...fields }
});

test('with its labels worn away, a plate still gives its maker, model and serial', async () => {
    const db = await copyOf({ models: ['DSE730', 'DSE731'].map((name) => ({ manufacturer: 'Perfect Fry', name })) });
    const reading = readingOf(['PERFECTFRY', 'DSE73O', 'X493040842', 'R290', '208-240', '8/2022']);
    const names = await findNames(db, plateQuery(reading.fields, reading.lines));
    expect(names.models[0]).toMatchObject({ name: 'DSE730', match: 'look_alike' });
    expect(completedFields(reading, names)).toEqual({
        manufacturer: 'Perfect Fry',
        model: 'DSE73O',
        serial: 'X493040842',
        partNumber: ''
    });
    expect(completedFields(readingOf([...reading.lines, '77120034']), names).serial).toBe('');
});

test('a misread logo and a misread model still offer the model, and its neighbour is shown beside an exact match', async () => {
    const db = await copyOf({
        models: ['KCCF140WH', 'KCCF170WH', 'KCBM180'].map((name) => ({ manufacturer: 'Kelvinator', name }))
    });
    const offered = async (text: string) =>
        (await findNames(db, text)).models.map(({ name, match }) => `${name} ${match}`);
    expect(await offered('KELVNATOR\nNSF\nXCCF140WH')).toEqual(['KCCF140WH partial', 'KCCF170WH partial']);
    expect(await offered('KELVINATOR\nMODEL KCCF170WH')).toEqual(['KCCF170WH exact', 'KCCF140WH partial']);
});

test("any code on a part's label may be its number, but a machine's stray numbers are not", () => {
    expect(partCodesOn(readingOf(['Drain pump W10712394', '230V', '50/60Hz']))).toEqual(['W10712394']);
    expect(partCodesOn(readingOf(['191048'], { model: 'CHP95', serial: 'ML041307' }))).toEqual(['CHP95']);
});

test("a serial finds its machine through look-alikes, but another model's plate does not open it", () => {
    const [fryer, oven, unnumbered]: any[] = [{ serial: 'B0-12345', modelId: '1' }, { serial: '230' }, { serial: '' }];
    const machines = [fryer, oven, unnumbered];
    expect(machinesOnPlate(machines, '8O12345')).toEqual([fryer]);
    expect(machinesOnPlate(machines, '', ['230', 'https://maker.example/?s=B012345'])).toEqual([fryer]);
    expect(isSurely(fryer, '8O12345', { models: [{ id: '1' }] } as any)).toBe(true);
    expect(isSurely(fryer, '8O12345', { models: [{ id: '2' }] } as any)).toBe(false);
    expect(isSurely(fryer, 'B0123456', undefined)).toBe(false);
});

describe('the verdict', () => {
    const part = (name: string, category = 'Other'): any => ({ id: name, name, category, active: true, note: null });
    const listed = [part('Pump filter'), part('Wash pump 230 V'), part('Drain Pump Assembly'), part('Hinge', 'Doors')];
    const fitment = { model: 'DW 40', isWhole: true, parts: new Map(listed.map((one) => [one.id, one])) };

    test.each([
        [part('Drain pump with hose, 60 Hz'), ['Drain Pump Assembly', 'Wash pump 230 V']],
        [part('PUMP-WASH'), ['Wash pump 230 V', 'Drain Pump Assembly']],
        [part('Filters, pack of 2'), ['Pump filter']],
        [part('Handle', 'Doors'), ['Hinge']],
        [part('Handle'), []]
    ])('names the listed parts of the same kind as %j', (unlisted, names) => {
        expect(verdictOn(fitment, unlisted)).toMatchObject({ fits: false, listed: names.map((name) => ({ name })) });
    });

    test('never says "not listed" from some of the fitment, or from none', () => {
        const partial = { ...fitment, isWhole: false };
        expect(verdictOn(partial, listed[0])).toMatchObject({ fits: true });
        expect(verdictOn(partial, part('Handle'))).toBeUndefined();
        expect(verdictOn({ ...fitment, parts: new Map() }, part('Handle'))).toBeUndefined();
    });
});
