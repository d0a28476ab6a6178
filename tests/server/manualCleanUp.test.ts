import { existsSync } from 'node:fs';

import { DateTime } from 'luxon';

import type { Manual } from '../../contract/manuals.contract';
import { cleanUpManuals } from '../../src/services/manuals/manualCleanUp.service';
import { pageImageFileOf } from '../../src/services/viewer/pageImageFiles';
import { seedManual } from '../support/manuals';
import { makePdf } from '../support/pdfs';
import { serverForFile } from '../support/serverForFile';

const server = serverForFile();
const cleanUpIn = (days: number) => cleanUpManuals(server.runtime, DateTime.now().plus({ days }));
const statusOf = async ({ fileUrl }: Manual) => (await server.guest.get(fileUrl)).status;
const hasPicture = ({ sha256 }: Manual, page: number) =>
    existsSync(pageImageFileOf(server.runtime.publicDir, sha256, page, 'small'));

test('a revised or deleted manual keeps its old file for a week, unless another manual has it too', async () => {
    const shared = await makePdf(['Shared']);
    const first = await seedManual(server.runtime, { title: 'Oven', pages: ['First'] });
    const second = await seedManual(server.runtime, { title: 'Oven', pages: ['Second'] });
    const deleted = await seedManual(server.runtime, { title: 'Fryer' });
    const twin = await seedManual(server.runtime, { title: 'Grill', pages: shared });
    const withdrawn = await seedManual(server.runtime, { title: 'Griddle', pages: shared });
    await server.db.deleteFrom('manuals').where('id', 'in', [deleted.id, twin.id]).execute();
    await server.db.updateTable('manuals').set({ active: false }).where('id', '=', withdrawn.id).execute();
    const statuses = () => Promise.all([first, second, deleted, twin].map(statusOf));

    await cleanUpIn(6);
    expect(await statuses()).toEqual([200, 200, 200, 200]);
    await cleanUpIn(8);
    expect(await statuses()).toEqual([404, 200, 404, 200]);
    expect([first, second].map((manual) => hasPicture(manual, 1))).toEqual([false, true]);
});

test('a picture of a later page goes after a month, and is drawn again when asked for', async () => {
    const manual = await seedManual(server.runtime, { title: 'Mixer', pages: ['One', 'Two'] });
    const readPageTwo = () => server.guest.get(`/manuals/${manual.id}/revisions/${manual.sha256}/pages/2`).expect(200);
    await readPageTwo();

    await cleanUpIn(29);
    expect(hasPicture(manual, 2)).toBe(true);
    await cleanUpIn(31);
    expect([hasPicture(manual, 1), hasPicture(manual, 2)]).toEqual([true, false]);
    await readPageTwo();
});
