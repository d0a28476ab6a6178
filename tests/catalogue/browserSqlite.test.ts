// The server's SQLite is older than a phone's, and the browser's is newer. The same statements must work in all.
import { documentsOf, generatedSeed } from '../../bench/search/catalogueSeeds';
import { queryKindsFor } from '../../bench/search/queries';
import * as catalogue from '../../catalogue';
import { bindingOf } from '../../mobile/worker/binding';
import { copyOf, wholePage } from '../support/copies';

const TRADE_QUERIES = [
    'capacitor 16uf',
    'valve 1 1/2',
    'door seal',
    'safety stat',
    'evap fan motor',
    'purple pump',
    'ТЭН-100'
];

it('gives the same answers in the browser’s SQLite as in the server’s', async () => {
    const seed = generatedSeed(600);
    const sqlite = await (await import('@sqlite.org/sqlite-wasm')).default();
    const [server, browser] = [await copyOf(seed), bindingOf(new sqlite.oo1.DB())];
    await catalogue.prepareCopy(browser);
    await catalogue.applyPage(browser, wholePage(seed));
    const compare = async (read: (db: catalogue.CatalogueDb) => Promise<unknown>) =>
        expect(await read(browser)).toEqual(await read(server));

    const generated = queryKindsFor(documentsOf(seed), 8).flatMap(({ queries }) => queries.map(({ q }) => q));
    const plates = seed.models.slice(0, 8).map(({ manufacturer, name }) => `${manufacturer} Model ${name} 230V`);
    for (const q of [...generated, ...plates, ...TRADE_QUERIES]) {
        await compare((db) => catalogue.findParts(db, { q }));
        await compare((db) => catalogue.findParts(db, { q, manufacturerId: '1', modelId: '1', inStock: true }));
        await compare((db) => catalogue.findNames(db, q));
        await compare((db) => catalogue.findByCode(db, q));
        await compare((db) => catalogue.findInModel(db, '1', q));
        await compare((db) => catalogue.readModels(db, '1', { q }));
        await compare((db) => catalogue.readCompatibleModels(db, '1', { q }));
    }
    await compare(catalogue.readManufacturers);
    await compare((db) => catalogue.readModel(db, '1'));
    await compare((db) => catalogue.readPart(db, '1'));
});
