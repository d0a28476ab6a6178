import type { ModelCopy } from '@contract/catalogue.contract';
import { Directory, File, Paths } from 'expo-file-system';

import { partsOnDevice } from '../src/services/catalogue/partsOnDevice';
import { readSavedModels } from '../src/services/catalogue/savedModelFiles';
import { removeSavedModel, saveModel } from '../src/services/catalogue/savedModels.service';

jest.mock('../src/services/connection.service');

let copy: ModelCopy;
let pictureAnswers: Record<string, [status: number, contentType: string]>;
let fetched: string[];

function publish(partNumbers: string[]) {
    const manufacturer = { id: '1', name: 'Norvale', logoUrl: null };
    const parts = partNumbers.map((partNumber) => ({
        ...{ id: partNumber, partNumber, manufacturer, thumbnailUrl: `/files/${partNumber}.webp` },
        ...{ stock: { quantity: 1 }, barcodes: [`code ${partNumber}`], replacedBy: [] }
    }));
    copy = { id: '7', name: 'Combi 61', manufacturer, partCount: parts.length, parts } as unknown as ModelCopy;
}

function filesIn(folder = Paths.document): string[] {
    return folder
        .list()
        .flatMap((entry) => (entry instanceof Directory ? filesIn(entry) : [entry.name]))
        .sort();
}

const savedNumbers = async () =>
    (await readSavedModels()).flatMap(({ model }) => model.parts.map(({ partNumber }) => partNumber));

beforeEach(async () => {
    [pictureAnswers, fetched] = [{}, []];
    globalThis.fetch = (async (url: string) => {
        const { pathname } = new URL(url);
        const [status, contentType] = pictureAnswers[pathname] ?? [200, 'image/webp'];
        fetched.push(pathname);
        return {
            ...{ status, ok: status === 200, headers: new Map([['Content-Type', contentType]]) },
            json: async () => copy,
            arrayBuffer: async () => new Uint8Array(100).buffer
        };
    }) as any;
    await removeSavedModel('7');
});

test('a renewal fetches only new pictures, drops unused ones, and feeds offline search', async () => {
    publish(['A', 'B']);
    await saveModel('7');
    publish(['B', 'C', 'D']);
    pictureAnswers['/files/D.webp'] = [404, 'application/json'];
    fetched = [];
    await saveModel('7');

    expect(fetched).toEqual(['/models/7/copy', '/files/C.webp', '/files/D.webp']);
    expect(filesIn()).toEqual(['_files_B.webp', '_files_C.webp', 'model.json']);
    expect((await partsOnDevice())[0]).toMatchObject({ barcodes: ['code B'], modelNames: ['Combi 61'] });
    expect(await partsOnDevice()).toBe(await partsOnDevice());
});

test('a Wi-Fi sign-in page in place of a picture leaves no first copy, and spares an earlier one', async () => {
    pictureAnswers['/files/B.webp'] = [200, 'text/html'];
    publish(['A', 'B']);
    await expect(saveModel('7')).rejects.toThrow('No connection');
    expect(filesIn()).toEqual([]);

    publish(['A']);
    await saveModel('7');
    publish(['A', 'B']);
    await expect(saveModel('7')).rejects.toThrow('No connection');
    expect(await savedNumbers()).toEqual(['A']);
});

test('a damaged record hides no other, and a save cut short by closing the app is cleared away', async () => {
    publish(['A']);
    await saveModel('7');
    for (const path of ['models/8/model.json', 'models/9/pictures/left.webp']) {
        const file = new File(Paths.document, path);
        file.create({ intermediates: true });
        file.write('{"model":');
    }
    expect(await savedNumbers()).toEqual(['A']);
    expect(filesIn()).not.toContain('left.webp');
    await removeSavedModel('8');
});
