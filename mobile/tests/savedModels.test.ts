import { Directory, File, Paths } from 'expo-file-system';

import { askCopy } from '../src/platform/catalogueCopy';
import { loadSavedPictures, removeSavedModel, saveModel } from '../src/services/catalogue/savedModels.service';
import { movePartsToCopy } from '../src/services/catalogue/upgradeToCopy';
import { useSavedModelsStore } from '../src/stores/catalogue.store';
import { answerWith, answerWithJson, cutOff, installPhoneFetch } from './support/nativeFetch';

jest.mock('../src/services/connection.service');

const MODEL_FILE = atob(require('../../tests/fixtures/device-1.1.0.json').files['models/1/model.json']);
const { model: MODEL } = JSON.parse(MODEL_FILE);
const picture = () => answerWith(200, 'image/webp', new Uint8Array(100));

let published: number[];
let pictureAnswers: Record<string, typeof picture>;
let fetched: string[];

function filesIn(folder = new Directory(Paths.document, 'models')): string[] {
    const entries = folder.exists ? folder.list() : [];
    return entries.flatMap((entry) => (entry instanceof Directory ? filesIn(entry) : [entry.name])).sort();
}

function writeFile(path: string, content: string) {
    const file = new File(Paths.document, path);
    file.create({ intermediates: true });
    file.write(content);
}

const saved = () => useSavedModelsStore.getState().saved;

beforeEach(async () => {
    [pictureAnswers, fetched] = [{}, []];
    installPhoneFetch(async (url) => {
        const { pathname } = new URL(url);
        fetched.push(pathname);
        if (pathname.startsWith('/files')) return (pictureAnswers[pathname] ?? picture)();
        const parts = published.map((id) => ({
            ...MODEL.parts[0],
            id: `${id}`,
            partNumber: `P-${id}`,
            thumbnailUrl: `/files/${id}.webp`
        }));
        return answerWithJson(200, { ...MODEL, partCount: parts.length, parts });
    });
    await removeSavedModel('1');
});

test('a model that release 1.1.0 saved moves into the copy, whatever damaged files lie beside it', async () => {
    writeFile('models/1/model.json', MODEL_FILE);
    writeFile('models/8/model.json', '{"model":');
    await movePartsToCopy();
    await movePartsToCopy();
    expect(Object.keys(saved())).toEqual(['1']);
    expect(await askCopy('readModel', '1')).toMatchObject({
        name: 'Steamer 61',
        parts: [{ id: '1' }, { id: '2' }],
        manuals: [{ id: '1' }]
    });
    expect(await askCopy('readPart', '1')).toMatchObject({ barcodes: ['5012345678900'], replaces: ['OLD-1'] });
    await removeSavedModel('8');
    expect(filesIn()).toEqual([]);
});

test('a renewal fetches only new pictures, and drops unused ones', async () => {
    published = [1, 2];
    await saveModel('1');
    published = [2, 3, 4];
    pictureAnswers['/files/4.webp'] = () => answerWithJson(404, { error: { code: 'not_found' } });
    fetched = [];
    await Promise.all([saveModel('1'), saveModel('1')]);

    expect(fetched).toEqual(['/models/1/copy', '/files/3.webp', '/files/4.webp']);
    expect(filesIn()).toEqual(['_files_2.webp', '_files_3.webp']);
    expect((await askCopy('readModel', '1'))?.parts.map(({ id }) => id)).toEqual(['2', '3', '4']);
});

test.each([
    ['a Wi-Fi sign-in page in place of a picture', () => answerWith(200, 'text/html', new Uint8Array(100))],
    ['a picture that is cut off', () => cutOff(picture(), 50)]
])('%s leaves no first save, and spares an earlier one', async (_, answer) => {
    pictureAnswers['/files/2.webp'] = answer;
    published = [1, 2];
    await expect(saveModel('1')).rejects.toThrow('No connection');
    expect([saved(), filesIn()]).toEqual([{}, []]);

    published = [1];
    const earlier = await saveModel('1');
    published = [2];
    await expect(saveModel('1')).rejects.toThrow('No connection');
    expect([saved(), filesIn()]).toEqual([{ 1: earlier }, ['_files_1.webp']]);
});

test('a save cut short by closing the app is cleared away', async () => {
    writeFile('models/9/pictures/left.webp', 'picture');
    await loadSavedPictures();
    expect(filesIn()).toEqual([]);
});
