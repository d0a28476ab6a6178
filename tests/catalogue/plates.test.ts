import { type CatalogueDb, findNames, readCompatibleModels, readManufacturers, readModels } from '../../catalogue';
import { filterMakers } from '../../contract/textFilter';
import { copyOf } from '../support/copies';

const MODELS = {
    Hatco: ['C-6', 'C-61', 'CWB', 'CWB-5'],
    'CMA Dish Machines': ['AH', 'AH-2'],
    'Beverage Air': ['BB59', 'BB59-S'],
    Hobart: ['230', '12345', 'AM15', 'C-6', '2000'],
    'T&S Brass': ['B-0133'],
    'CL Manufacturing': ['Divider'],
    Kenmore: ['2213229N414', '2213229N413'],
    Anthony: ['403 Series', 'Kinley XL (378110)']
};

let db: CatalogueDb;

beforeAll(async () => {
    const models = Object.entries(MODELS).flatMap(([manufacturer, names]) =>
        names.map((name) => ({ manufacturer, name }))
    );
    db = await copyOf({
        models: [...models, { manufacturer: 'Norvale', name: 'Crispa 100', code: 'CM100-UK3' }],
        parts: [{ partNumber: 'W-1', fits: ['2213229N414'] }]
    });
});

it.each([
    ['CM100-UK3/3N', 'Norvale Crispa 100 exact'],
    ['MODELNO.CM100UK3', 'Norvale Crispa 100 exact'],
    ['Hatco C-6 120V', 'Hatco C-6 exact'],
    ['HOBARTCORP\nC-6', 'Hobart C-6 exact'],
    ['Model AH 115V', 'CMA Dish Machines AH exact'],
    ['Model BB59 S/N 12345', 'Beverage Air BB59 exact'],
    ['Model BB59-S S/N 12345', 'Beverage Air BB59-S exact'],
    ['MODEL CWB 5 VOLTS 120', 'Hatco CWB-5 exact'],
    ['Hatco C-6 1 PH', 'Hatco C-6 exact'],
    ['MODEL: CWB-5 VOLTS: 120', 'Hatco CWB-5 exact'],
    ['Hobart 230 V Serial 12345 AM15', 'Hobart AM15 exact'],
    ['Hobart\nVOLTS 230 60\nAM15', 'Hobart AM15 exact'],
    ['Anthony Model 403', 'Anthony 403 Series exact'],
    ['Type 378110', 'Anthony Kinley XL (378110) exact'],
    ['Model 8B59', 'Beverage Air BB59 look_alike'],
    ['Model CM10-UK3 230V', 'Norvale Crispa 100 slip'],
    ['Model AM15-XT', 'Hobart AM15 partial'],
    ['kinl', 'Anthony Kinley XL (378110) beginning']
])('the plate %j names %s', async (plate, expected) => {
    const [{ manufacturer, name, match }] = (await findNames(db, plate)).models;
    expect(`${manufacturer.name} ${name} ${match}`).toBe(expected);
});

it.each(['element 230 V', 'S/N 12345', 'door gasket', '2 door hinges', 'Hobart CL-23'])(
    '%j names no model',
    async (text) => {
        expect((await findNames(db, text)).models).toEqual([]);
    }
);

it.each([
    ['Hobart GmbH', 'Hobart'],
    ['T and S', 'T&S Brass'],
    ['beverage-air corp', 'Beverage Air'],
    ['dish', 'CMA Dish Machines']
])('%j is the maker %s, in search and in the list', async (text, name) => {
    expect((await findNames(db, text)).manufacturers).toMatchObject([{ name }]);
    expect(filterMakers(await readManufacturers(db), text)).toMatchObject([{ name }]);
});

it('finds a mistyped maker in the list', async () => {
    expect(filterMakers(await readManufacturers(db), 'hobbart')).toMatchObject([{ name: 'Hobart' }]);
});

it.each([
    ['Hatco', 'Hatco C-6', 'C-6'],
    ['CMA Dish Machines', 'Model AH 115V', 'AH']
])("%s's filter takes %j", async (maker, q, name) => {
    const [{ id }] = filterMakers(await readManufacturers(db), maker);
    expect((await readModels(db, id, { q }))?.items[0]).toMatchObject({ name, match: 'exact' });
});

it.each([
    ['Kenmore 2213229N414', 1],
    ['Kenmore Model No. 2213229N414 120V 60Hz', 1],
    ['Model 22132', 1],
    ['Kenmore 2213229N413', 0],
    ['Model 2213229N415', 0]
])('the fit check for %j lists %i, and never a neighbour', async (q, count) => {
    expect((await readCompatibleModels(db, '1', { q })).items).toHaveLength(count);
});
