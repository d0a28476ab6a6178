import type { Db } from '../../src/database/schema';

export interface PartSeed {
    partNumber: string;
    manufacturer?: string;
    name?: string;
    description?: string;
    category?: string;
    barcodes?: string[];
    imageUrls?: string[];
    active?: boolean;
    replaces?: string[];
    /** Names of the same maker's models. */
    fits?: string[];
    /** Null leaves the part without a stock row. */
    quantity?: number | null;
    expectedDate?: string;
}

export async function seedManufacturer(db: Db, name: string, details = {}) {
    const found = await db.selectFrom('manufacturers').selectAll().where('name', '=', name).executeTakeFirst();
    return (
        found ??
        db
            .insertInto('manufacturers')
            .values({ name, ...details })
            .returningAll()
            .executeTakeFirstOrThrow()
    );
}

export async function seedModel(db: Db, manufacturer: string, name: string, details = {}) {
    const identity = { manufacturerId: (await seedManufacturer(db, manufacturer)).id, name };
    const found = await db
        .selectFrom('models')
        .selectAll()
        .where((eb) => eb.and(identity))
        .executeTakeFirst();
    return (
        found ??
        db
            .insertInto('models')
            .values({ ...identity, ...details })
            .returningAll()
            .executeTakeFirstOrThrow()
    );
}

/** Inserts plain rows, as an editor's console would. */
export async function seedPart(db: Db, seed: PartSeed) {
    const { manufacturer = 'Norvale', replaces = [], fits = [], quantity = 12, expectedDate, ...columns } = seed;
    const part = await db
        .insertInto('parts')
        .values({ name: 'Door gasket', ...columns, manufacturerId: (await seedManufacturer(db, manufacturer)).id })
        .returningAll()
        .executeTakeFirstOrThrow();
    const partId = part.id;
    if (quantity !== null) await db.insertInto('stock').values({ partId, quantity, expectedDate }).execute();
    for (const oldNumber of replaces) await db.insertInto('partReplacements').values({ partId, oldNumber }).execute();
    for (const name of fits) {
        const model = await seedModel(db, manufacturer, name);
        await db.insertInto('partModels').values({ partId, modelId: model.id }).execute();
    }
    return part;
}
