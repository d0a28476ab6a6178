import { createHash } from 'node:crypto';
import { readdirSync } from 'node:fs';
import path from 'node:path';

import { sql } from 'kysely';

import { CHECKSUM_BLOCK_BYTES } from '../../contract/manuals.contract';
import { dropFolderOf } from '../../src/services/editor/dropFolder';
import { addManual } from '../../src/services/manuals/ingest.service';
import { writeWholeFile } from '../../src/services/media/images.service';
import { seedManufacturer, seedModel } from '../support/catalogue';
import { eventually } from '../support/eventually';
import { seedManual } from '../support/manuals';
import { makePdf } from '../support/pdfs';
import { scannedPage } from '../support/scans';
import { serverForFile } from '../support/serverForFile';

const server = serverForFile();
const sha256Of = (bytes: Buffer) => createHash('sha256').update(bytes).digest('hex');
const get = async (address: string) => (await server.guest.get(address).expect(200)).body;

async function drop(name: string, content: Buffer) {
    const file = path.join(dropFolderOf(server.runtime.settings), name);
    await writeWholeFile(file, content);
    return file;
}

describe('adding a manual', () => {
    it('derives its pages, size, hashes, cover and text, and serves it by ranges', async () => {
        const pdf = Buffer.concat([await makePdf(['One', 'Two']), Buffer.alloc(CHECKSUM_BLOCK_BYTES, ' ')]);
        const manual = await seedManual(server.runtime, { title: 'Oven', pages: pdf });
        expect(manual).toMatchObject({ pages: 2, sizeBytes: pdf.length, sha256: sha256Of(pdf), hasText: true });
        expect((await get(`/manuals/${manual.id}/text`)).pages).toEqual(['One', 'Two']);
        expect((await get(`/manuals/${manual.id}/checksums`)).blocks).toEqual(
            [pdf.subarray(0, CHECKSUM_BLOCK_BYTES), pdf.subarray(CHECKSUM_BLOCK_BYTES)].map(sha256Of)
        );
        await server.guest.get(manual.coverUrl).expect(200).expect('Content-Type', 'image/webp');
        const range = await server.guest.get(manual.fileUrl).set('Range', 'bytes=10-19').expect(206);
        expect(range.body).toEqual(pdf.subarray(10, 20));
    });

    it('knows that a scan has no text', async () => {
        const scan = await seedManual(server.runtime, { title: 'Scan', pages: [scannedPage('ccitt')] });
        expect(scan.hasText).toBe(false);
    });

    it('revises a changed file under the same id and a new address, and leaves an unchanged one alone', async () => {
        const first = await seedManual(server.runtime, { title: 'Fryer', models: ['F1'], pages: ['Code Q11'] });
        const { manufacturerId, id } = first;
        const again = async (text: string) =>
            addManual(server.runtime, {
                manufacturerId,
                title: 'FRYER',
                type: 'service',
                file: await drop('fryer.pdf', await makePdf([text]))
            });

        expect(await again('Code Q11')).toEqual({ id, outcome: 'unchanged' });
        expect((await get(`/manuals/${id}`)).updatedAt).toBe(first.updatedAt);

        expect(await again('Code Q22')).toEqual({ id, outcome: 'revised' });
        const revised = await get(`/manuals/${id}`);
        expect(revised.modelIds).toEqual(first.modelIds);
        expect(revised.fileUrl).not.toBe(first.fileUrl);
        expect(sha256Of(await get(first.fileUrl))).toBe(first.sha256);
        expect((await get('/manual-pages?q=Q11')).items).toHaveLength(0);
        expect((await get('/manual-pages?q=Q22')).items).toHaveLength(1);
    });

    it('refuses a locked, broken, empty or missing file by name, and keeps nothing of it', async () => {
        const stored = () => readdirSync(path.join(server.runtime.publicDir, 'manuals'));
        const before = stored();
        const manufacturerId = (await seedManufacturer(server.db, 'Norvale')).id;
        const add = (file: string) => addManual(server.runtime, { manufacturerId, title: 'Bad', type: 'user', file });

        await expect(add(await drop('locked.pdf', await makePdf(['x'], { password: 'p' })))).rejects.toThrow(
            'locked.pdf: the PDF is locked'
        );
        await expect(add(await drop('cut.pdf', Buffer.from('%PDF-1.4 and no more')))).rejects.toThrow(
            'cut.pdf: the PDF is broken'
        );
        await expect(add(await drop('empty.pdf', Buffer.alloc(0)))).rejects.toThrow('empty.pdf: the PDF is broken');
        await expect(add('gone.pdf')).rejects.toThrow('gone.pdf: there is no such file');
        expect(stored()).toEqual(before);
        expect((await get('/manuals?q=bad')).items).toEqual([]);
    });
});

describe('a row added in the database', () => {
    async function insertRow(title: string, sourceFile: string) {
        const manufacturerId = (await seedManufacturer(server.db, 'Norvale')).id;
        const row = { manufacturerId, title, type: 'user' as const, sourceFile };
        return (await server.db.insertInto('manuals').values(row).returning('id').executeTakeFirstOrThrow()).id;
    }
    const edit = (id: string, columns: object) =>
        server.db.updateTable('manuals').set(columns).where('id', '=', id).execute();
    const becomes = (id: string, expected: object) =>
        eventually(async () => {
            const row = await server.db.selectFrom('manuals').selectAll().where('id', '=', id).executeTakeFirst();
            expect(row).toMatchObject(expected);
        });

    it('shows a failure on its row, and is read once the file is put right', async () => {
        await drop('mixer.pdf', await makePdf(['x'], { password: 'p' }));
        const id = await insertRow('Mixer', 'mixer.pdf');
        await becomes(id, { status: 'failed', problem: 'mixer.pdf: the PDF is locked with a password' });
        await server.guest.get(`/manuals/${id}`).expect(404);

        await drop('mixer.pdf', await makePdf(['Code M77']));
        await edit(id, { status: 'waiting' });
        await becomes(id, { status: 'ready', problem: null, pages: 1 });
        expect((await get('/manual-pages?q=M77')).items).toMatchObject([{ manual: { id }, page: 1 }]);

        await edit(id, { sourceFile: '../public' });
        await becomes(id, { status: 'failed', problem: '../public is not in the drop folder.' });
        await server.guest.get(`/manuals/${id}`).expect(200);
    });

    it('is taken over from a node that died while reading it', async () => {
        await drop('slicer.pdf', await makePdf(['Slicer']));
        await server.stop();
        const id = await insertRow('Slicer', 'slicer.pdf');
        await edit(id, { status: 'reading', readingSince: sql`now() - interval '1 hour'` });
        await server.resume();
        await becomes(id, { status: 'ready' });
    });
});

it('keeps counts and names right through edits in the database', async () => {
    const seed = { manufacturer: 'Tally', models: ['T1', 'T2'] };
    const manual = await seedManual(server.runtime, { ...seed, title: 'First' });
    const second = await seedManual(server.runtime, { ...seed, title: 'Second', models: ['T1'] });
    const counts = async () =>
        [
            await seedManufacturer(server.db, 'Tally'),
            await seedModel(server.db, 'Tally', 'T1'),
            await seedModel(server.db, 'Tally', 'T2')
        ].map(({ manualCount }) => manualCount);
    expect(await counts()).toEqual([2, 2, 1]);

    await sql`update manuals set active = false where id = ${manual.id}`.execute(server.db);
    expect(await counts()).toEqual([1, 1, 0]);
    await server.guest.get(`/manuals/${manual.id}`).expect(404);
    expect((await get('/manual-pages?q=first')).items).toEqual([]);

    await sql`update manual_models set model_id = ${manual.modelIds[1]} where manual_id = ${second.id}`.execute(
        server.db
    );
    expect(await counts()).toEqual([1, 0, 1]);

    await sql`update models set name = 'Zephyr' where id = ${manual.modelIds[1]}`.execute(server.db);
    await sql`update manufacturers set name = 'Count' where id = ${manual.manufacturerId}`.execute(server.db);
    expect((await get('/manuals?q=count+zephyr')).items).toMatchObject([{ id: second.id }]);
    await sql`update manufacturers set name = 'Tally' where id = ${manual.manufacturerId}`.execute(server.db);

    await sql`delete from manuals where id = ${second.id}`.execute(server.db);
    expect(await counts()).toEqual([0, 0, 0]);
    expect(
        await server.db.selectFrom('manualTerms').select('term').where('manualId', '=', second.id).execute()
    ).toEqual([]);
});
