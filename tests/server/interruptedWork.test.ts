import { sql } from 'kysely';

import { migrate } from '../../src/database/migrate';
import { RESTORE_MARK } from '../../src/database/restored';
import { ingestDroppedMedia } from '../../src/services/editor/droppedMedia.service';
import { indexOf } from '../../src/services/manuals/manualIndex';
import { readWaitingManuals } from '../../src/services/manuals/waitingManuals.service';
import { seedPart } from '../support/catalogue';
import { plainPicture, writeFrames, writeInput } from '../support/imports';
import { makePdf } from '../support/pdfs';
import { serverForFile } from '../support/serverForFile';

const server = serverForFile();
const running = new AbortController().signal;
// The jobs are run by hand.
beforeAll(() => server.stop());

/** The first few such writes fail as they do while PostgreSQL shuts down. */
function failWrites(count: number, table: string, condition: string) {
    return sql
        .raw(
            `
        create sequence ${table}_attempts;
        create function fail_${table}() returns trigger language plpgsql as $$ begin
            if nextval('${table}_attempts') <= ${count} then raise sqlstate '57P01'; end if;
            return new;
        end $$;
        create trigger fail before update on ${table} for each row when (${condition}) execute function fail_${table}()`
        )
        .execute(server.db);
}

const partRow = (id: string) => server.db.selectFrom('parts').selectAll().where('id', '=', id).executeTakeFirst();

test('a manual that an outage interrupts is read once the database is back', async () => {
    const { manufacturerId } = await seedPart(server.db, { partNumber: 'A1' });
    writeInput(server.runtime, 'media/drop/oven.pdf', await makePdf(['Error E42']));
    await server.db
        .insertInto('manuals')
        .values({ manufacturerId, title: 'Oven', type: 'user', sourceFile: 'oven.pdf' })
        .execute();
    await failWrites(2, 'manuals', `old.status = 'reading'`);
    await readWaitingManuals(server.runtime, running);
    expect(await server.db.selectFrom('manuals').select('status').execute()).toEqual([{ status: 'ready' }]);
});

test('a dropped picture that an outage interrupts is taken in the next round', async () => {
    const { id } = await seedPart(server.db, { partNumber: 'A2' });
    writeInput(server.runtime, 'media/drop/a.png', await plainPicture(50));
    await sql`update parts set drop_images = 'a.png' where id = ${id}`.execute(server.db);
    await failWrites(1, 'parts', 'old.image_urls <> new.image_urls');
    await expect(ingestDroppedMedia(server.runtime, running)).rejects.toMatchObject({ code: '57P01' });
    await ingestDroppedMedia(server.runtime, running);
    expect(await partRow(id)).toMatchObject({ imageUrls: [expect.any(String)], dropProblem: null });
});

test('a node that is stopping leaves dropped frames and long indexing to another', async () => {
    const { id } = await seedPart(server.db, { partNumber: 'A3' });
    await writeFrames(server.runtime, 'media/drop/turn', 24);
    await sql`update parts set drop_spin_folder = 'turn' where id = ${id}`.execute(server.db);
    const stopping = new AbortController();
    const stopsOnceStoring = {
        ...server.runtime,
        get publicDir() {
            stopping.abort();
            return server.runtime.publicDir;
        }
    };
    await expect(ingestDroppedMedia(stopsOnceStoring, stopping.signal)).rejects.toHaveProperty('name', 'AbortError');
    expect(await partRow(id)).toMatchObject({ dropSpinFolder: 'turn', spinSetId: null, dropProblem: null });
    await expect(indexOf(['One', 'Two'], stopping.signal)).rejects.toHaveProperty('name', 'AbortError');
});

test('a restore that was killed after loading is settled, once, by whatever opens the database next', async () => {
    await server.account();
    await sql.raw(`create table ${RESTORE_MARK} ()`).execute(server.db);
    await migrate(server.db);
    const { user } = await server.account();
    await migrate(server.db);
    expect(await server.db.selectFrom('sessions').select('userId').execute()).toEqual([{ userId: user.id }]);
    const next = sql`select nextval(pg_get_serial_sequence('requests', 'number')) > 1e7 as jumped`;
    expect((await next.execute(server.db)).rows).toEqual([{ jumped: true }]);
});
