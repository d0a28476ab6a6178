import type { Db } from '../../src/database/schema';
import { seedModel, seedPart } from './catalogue';

const manufacturer = 'Abbotsby';

/** Two models a character apart, each with a gasket of its own, and a third with nothing listed. */
export async function seedOvens(db: Db) {
    const wrong = await seedPart(db, {
        manufacturer,
        partNumber: 'GK-1',
        name: 'Door gasket',
        fits: ['Primaplus 100 E']
    });
    const right = await seedPart(db, {
        manufacturer,
        partNumber: 'GK-2',
        name: 'Door gasket',
        fits: ['Primaplus 100']
    });
    const pump = await seedPart(db, {
        manufacturer,
        partNumber: 'AB-1234',
        name: 'Drain pump',
        fits: ['Primaplus 100']
    });
    await db.updateTable('partModels').set({ note: '230 V only' }).where('partId', '=', pump.id).execute();
    const model = await seedModel(db, manufacturer, 'Primaplus 100');
    return { wrong, right, pump, model, bare: await seedModel(db, manufacturer, 'Solo 5') };
}

/** As on docs/plate.jpg. */
export const OVEN = { manufacturer, model: 'Primaplus 100', serial: '24117735' };
