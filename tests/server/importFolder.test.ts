import { randomUUID } from 'node:crypto';
import { existsSync, promises as disk, readdirSync, rmSync, utimesSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import type { ImportOptions } from '../../src/services/import/import.types';
import { titleOf, typeOf } from '../../src/services/import/manualFolder/naming';
import { isTemporary } from '../../src/services/media/temporaryFiles';
import { eventually } from '../support/eventually';
import { counts, importPath, importsForFile, writeInput } from '../support/imports';
import { makePdf } from '../support/pdfs';

const { server, rowsOf } = importsForFile();

const inLibrary = (name = '') => path.join(server.environment.DATA_DIR, 'library', name);
const file = async (name: string, text: string) => writeInput(server.runtime, `library/${name}`, await makePdf([text]));
const load = (options?: ImportOptions) => importPath(server.runtime, 'manuals', inLibrary(), options);

async function library() {
    const manuals = await rowsOf(`
        select title, btrim(text, E'\n ') as text, array(
            select name from manual_models join models on id = model_id where manual_id = m.id order by name
        ) as models
        from manuals m join manual_pages on manual_id = m.id order by m.id`);
    return manuals.map(({ title, text, models }) => `${title}: ${text} [${models}]`);
}

beforeEach(async () => {
    rmSync(inLibrary(), { recursive: true, force: true });
    await server.db.deleteFrom('importedPdfs').execute();
});

test.each([
    ['DW-40_service-manual (1).PDF', 'DW-40 service manual', 'service'],
    ['exploded-view.pdf', 'Exploded view', 'parts'],
    ['ServiceManual.pdf', 'Service Manual', 'service'],
    ['Service parts list.pdf', 'Service parts list', 'parts'],
    ['Wiring%20diagram.pdf', 'Wiring diagram', 'service'],
    ['Pre-rinse installation and operation.pdf', 'Pre-rinse installation and operation', 'user'],
    ['iCombi 80.51.pdf', 'iCombi 80.51', 'user']
])('%s is "%s", a %s manual', (name, title, type) => expect([titleOf(name), typeOf(title)]).toEqual([title, type]));

test('copies make one manual, namesakes stay apart, and a second run does only what changed', async () => {
    await file('Norvale/DW40/User manual.pdf', 'washer');
    await file('Norvale/DW50/user_guide.pdf', 'washer');
    await file('Norvale/FZ1/User manual.pdf', 'freezer');
    await file('Norvale/Fault codes.pdf', 'codes');
    expect(await load({ dryRun: true })).toMatchObject(counts(3, 0, 1));
    expect(await rowsOf('select from manufacturers')).toEqual([]);
    expect(await load()).toMatchObject(counts(3, 0, 1));
    expect(await library()).toEqual([
        'User manual (DW40, DW50): washer [DW40,DW50]',
        'Fault codes: codes []',
        'User manual (FZ1): freezer [FZ1]'
    ]);
    expect(await load()).toMatchObject(counts(0, 0, 4));

    await rowsOf(`update manuals set title = 'Freezer guide' where title like '%FZ1%'`);
    await file('Norvale/FZ1/User manual.pdf', 'revised');
    await file('Norvale/DW50/user_guide.pdf', 'its own');
    rmSync(inLibrary('Norvale/Fault codes.pdf'));
    await file('Norvale/DW40/Renamed.pdf', 'codes');
    expect(await load()).toMatchObject(counts(1, 3, 0));
    expect(await library()).toEqual([
        'User manual (DW40, DW50): washer [DW40]',
        'Fault codes: codes [DW40]',
        'Freezer guide: revised [FZ1]',
        'User guide: its own [DW50]'
    ]);
});

test('a namesake that comes later never replaces the manual of another model', async () => {
    await file('Norvale/DW40/Manual.pdf', 'washer');
    await load();
    rmSync(inLibrary('Norvale/DW40'), { recursive: true });
    await file('Norvale/FZ1/Manual.pdf', 'freezer');
    await load();
    expect(await library()).toEqual(['Manual: washer [DW40]', 'Manual (FZ1): freezer [FZ1]']);
});

test('what is misfiled or broken is named by its path, and the rest is taken', async () => {
    for (const name of ['loose.pdf', 'Norvale/Ovens/C6/deep.pdf', 'Norvale/good.pdf']) await file(name, name);
    for (const name of ['Ghost/G1/broken.pdf', 'Norvale/._good.pdf', 'Norvale/notes.txt'])
        writeInput(server.runtime, `library/${name}`, 'no PDF');
    expect(await load()).toMatchObject({
        ...counts(1, 0, 0, 3),
        tallies: { notPdf: 1 },
        reasons: {
            'loose.pdf': expect.stringContaining('no maker'),
            'Norvale/Ovens/C6': expect.stringContaining('Maker/Model/name.pdf'),
            'Ghost/G1/broken.pdf': expect.stringContaining('broken')
        }
    });
    expect(await rowsOf('select name from manufacturers')).toEqual([{ name: 'Norvale' }]);
});

test('a full disk stops the run in plain words, and leaves no temporary file', async () => {
    await file('Norvale/large.pdf', 'large');
    const filling = jest.spyOn(disk, 'writeFile').mockImplementation(async (partial) => {
        writeFileSync(String(partial), 'half');
        throw Object.assign(new Error('no space left on device'), { code: 'ENOSPC' });
    });
    await expect(load().finally(() => filling.mockRestore())).rejects.toThrow('is full');
    const stored = () => readdirSync(server.runtime.publicDir, { recursive: true, encoding: 'utf8' });
    await eventually(async () => expect(stored().filter(isTemporary)).toEqual([]));
    expect(await load()).toMatchObject(counts(1, 0, 0));
});

test('a stopped run is finished by the next, which clears away what a killed one left', async () => {
    for (const name of ['one', 'two']) await file(`Norvale/${name}.pdf`, name);
    const stopping = new AbortController();
    const stopped = load({ signal: stopping.signal, onProgress: () => stopping.abort(new Error('Stopped')) });
    await expect(stopped).rejects.toThrow('Stopped');
    const [old, inUse] = [0, 1].map(() => writeInput(server.runtime, `media/public/manuals/.${randomUUID()}`, 'half'));
    utimesSync(old, 0, 0);
    expect(await load()).toMatchObject(counts(1, 0, 1));
    expect([old, inUse].map(existsSync)).toEqual([false, true]);
});
