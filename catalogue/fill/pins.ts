import { type CatalogueDb, inTransaction, replaceRows, sql } from '../database';
import { listedModel } from '../read/model';

// A pin is a saved model as it last stood. It keeps the model's parts on the device, and outlives the model itself.

export const PINNED_PARTS = sql`(select fit.value->>0 from pins, json_each(pins.fits) fit)`;

async function writePin(db: CatalogueDb, modelId: number): Promise<void> {
    const listed = await listedModel(db, modelId);
    if (listed) await replaceRows(db, 'pins', [[modelId, listed.model, listed.fits]]);
}

/** Only for models that are known to be listed still, since a deleted one loses its parts before it goes. */
export async function refreshPins(db: CatalogueDb, modelId?: string): Promise<void> {
    const which = modelId ? sql`model_id = ${modelId}` : sql`true`;
    for (const id of await sql`select model_id as id from pins where ${which}`.ids(db)) await writePin(db, id);
}

/** The model must be in the copy already. */
export function pinModel(db: CatalogueDb, modelId: string): Promise<void> {
    return inTransaction(db, () => writePin(db, Number(modelId)));
}

export function unpinModel(db: CatalogueDb, modelId: string): Promise<void> {
    return inTransaction(db, () => sql`delete from pins where model_id = ${modelId}`.run(db));
}
