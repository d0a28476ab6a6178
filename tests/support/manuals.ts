import { randomUUID } from 'node:crypto';
import path from 'node:path';

import type { ManualType } from '../../contract/manuals.contract';
import type { Runtime } from '../../src/runtime';
import { addManual } from '../../src/services/manuals/ingest.service';
import { manualById } from '../../src/services/manuals/manuals.service';
import { writeWholeFile } from '../../src/services/media/images.service';
import { seedManufacturer, seedModel } from './catalogue';
import { makePdf, type TestPage } from './pdfs';

export interface ManualSeed {
    title: string;
    manufacturer?: string;
    type?: ManualType;
    /** Names of the same maker's models. */
    models?: string[];
    /** What to print, or a finished PDF. */
    pages?: (string | TestPage)[] | Buffer;
}

/** Goes through the real ingest. The same title again revises the manual. */
export async function seedManual(runtime: Runtime, seed: ManualSeed) {
    const { title, manufacturer = 'Norvale', type = 'service', models = [], pages = [title] } = seed;
    const db = runtime.database.system;
    const file = path.join(runtime.settings.DATA_DIR, 'seeds', `${randomUUID()}.pdf`);
    await writeWholeFile(file, Buffer.isBuffer(pages) ? pages : await makePdf(pages));
    const manufacturerId = (await seedManufacturer(db, manufacturer)).id;
    const modelIds: string[] = [];
    for (const name of models) modelIds.push((await seedModel(db, manufacturer, name)).id);
    const { id } = await addManual(runtime, { manufacturerId, title, type, file, modelIds });
    return manualById(db, id);
}
