import { File, Paths, UploadType } from 'expo-file-system';

import { deviceFiles } from '../src/platform/files';
import { keepPhoto, photoFolderOf } from '../src/services/photos.service';
import { pathOfUpload, rememberUpload } from '../src/services/seenPhotos.service';
import { uploadPhoto } from '../src/services/uploads.service';
import { currentSession, useSessionStore } from '../src/stores/session.store';

const mockSource = { width: 0, height: 0, bytesAtFullQuality: 0 };
const mockSaved: File[] = [];

jest.mock('expo-crypto', () => ({ getRandomBytes: require('node:crypto').randomBytes }));

// As the native module does: a side left out keeps the proportions, and each save is a new file in the cache.
jest.mock('expo-image-manipulator', () => {
    const { File, Paths } = require('expo-file-system');
    const imageOf = ({ width, height }: any) => ({
        width,
        height,
        release() {},
        async saveAsync({ compress, format }: { compress: number; format: string }) {
            const file = new File(Paths.cache, `saved-${mockSaved.length}.${format}`);
            file.write(new Uint8Array(mockSource.bytesAtFullQuality * compress));
            mockSaved.push(file);
            return { uri: file.uri, width, height };
        }
    });
    const contextOf = (size: any): object => ({
        release() {},
        renderAsync: async () => imageOf(size),
        resize({ width, height }: any) {
            const scale = width ? width / size.width : height / size.height;
            return contextOf({ width: size.width * scale, height: size.height * scale });
        }
    });
    return {
        SaveFormat: { JPEG: 'jpeg', WEBP: 'webp' },
        ImageManipulator: {
            manipulate: (source: unknown) => contextOf(typeof source === 'string' ? mockSource : source)
        }
    };
});

const UPLOAD = { id: '6f1c1b0e-0d5c-4a55-9a51-1f4f6b1f0a01', url: '/uploads/6f1c1b0e-0d5c-4a55-9a51-1f4f6b1f0a01' };
const session = { token: 'token', user: { id: 'engineer' } } as any;
const { signal } = new AbortController();
const tools = { accountId: 'engineer', token: 'token', signal, reportProgress: jest.fn() };
const upload = jest.spyOn(File.prototype, 'upload');
const answer = (status: number, body: string) => ({ status, body, headers: {} });

async function takePhoto(width = 4000, height = 3000, bytesAtFullQuality = 500_000) {
    Object.assign(mockSource, { width, height, bytesAtFullQuality });
    const original = new File(Paths.cache, 'camera.jpg');
    original.write('pixels');
    return { original, photo: await keepPhoto('engineer', original.uri) };
}

beforeEach(async () => {
    useSessionStore.setState({ session });
    await deviceFiles.remove(photoFolderOf('engineer'));
});
afterEach(() => jest.useRealTimers());

test.each([
    [4000, 3000, 1600, 1200],
    [3000, 4000, 1200, 1600],
    [800, 600, 800, 600]
])('a %i × %i picture is kept at %i × %i', async (fromWidth, fromHeight, width, height) => {
    expect((await takePhoto(fromWidth, fromHeight)).photo).toMatchObject({ width, height });
});

test('a picture that may be transparent is kept as WebP, since a phone would make its JPEG black', async () => {
    Object.assign(mockSource, { width: 800, height: 600, bytesAtFullQuality: 1_000 });
    const drawing = new File(Paths.cache, 'drawing.png');
    drawing.write('pixels');
    expect((await keepPhoto('engineer', drawing.uri)).path).toMatch(/\.webp$/);
    expect(mockSaved.at(-1)?.extension).toBe('.webp');
});

test('quality falls until it fits 1 MB, and only the kept file remains, by a relative path', async () => {
    const { original, photo } = await takePhoto(4000, 3000, 2_000_000);
    expect(new File(Paths.document, photo.path).size).toBe(800_000);
    expect([original, ...mockSaved].filter((file) => file.exists)).toEqual([]);
});

test('an upload is multipart, keyed by its photo, reports progress, and then shows without a download', async () => {
    const { photo } = await takePhoto();
    upload.mockImplementation(async (_, options) => {
        options?.onProgress?.({ bytesSent: 100, totalBytes: 400 });
        return answer(201, JSON.stringify(UPLOAD));
    });

    expect(await uploadPhoto(photo, tools)).toBe(UPLOAD.url);
    expect(upload).toHaveBeenLastCalledWith(
        expect.stringMatching(/^http.*\/uploads$/),
        expect.objectContaining({
            uploadType: UploadType.MULTIPART,
            fieldName: 'file',
            headers: { Authorization: 'Bearer token', 'Idempotency-Key': photo.path }
        })
    );
    expect(tools.reportProgress).toHaveBeenCalledWith(0.25);
    expect(new File(Paths.document, await pathOfUpload(session, UPLOAD.url, signal)).size).toBe(400_000);
});

test('a refusal is passed on, a Wi-Fi sign-in page is no answer, and a lost file cannot be retried for ever', async () => {
    const { photo } = await takePhoto();
    upload.mockResolvedValueOnce(answer(415, JSON.stringify({ error: { code: 'not_a_photo', message: 'No.' } })));
    await expect(uploadPhoto(photo, tools)).rejects.toMatchObject({ status: 415, message: 'No.' });
    upload.mockResolvedValueOnce(answer(200, '<html>Sign in to Wi-Fi</html>'));
    await expect(uploadPhoto(photo, tools)).rejects.toMatchObject({ status: 0 });
    await expect(uploadPhoto({ ...photo, path: 'photos/gone.jpg' }, tools)).rejects.toMatchObject({ status: 410 });
    expect(currentSession()).toBe(session);
});

test('a slow upload goes on, and a stalled one ends', async () => {
    const { photo } = await takePhoto();
    jest.useFakeTimers();
    upload.mockImplementation(
        (_, options) => new Promise((_, reject) => options?.signal?.addEventListener('abort', reject))
    );
    const failure = uploadPhoto(photo, tools).catch((error) => error);
    await jest.advanceTimersByTimeAsync(0);
    const options = upload.mock.lastCall?.[1];

    for (let bytesSent = 1; bytesSent < 10; bytesSent++) {
        await jest.advanceTimersByTimeAsync(30_000);
        options?.onProgress?.({ bytesSent, totalBytes: 400 });
    }
    expect(options?.signal?.aborted).toBe(false);
    await jest.advanceTimersByTimeAsync(46_000);
    expect(await failure).toMatchObject({ status: 0 });
});

test('the token is sent to no address but an upload’s', async () => {
    const fetching = jest.spyOn(globalThis, 'fetch');
    await expect(pathOfUpload(session, 'http://127.0.0.1:9/elsewhere.jpg', signal)).rejects.toThrow();
    expect(fetching).not.toHaveBeenCalled();
});

test('the latest 200 photos seen are kept, and none for an account that has left', async () => {
    const seen = () => deviceFiles.list(`${photoFolderOf('engineer')}/seen`);
    jest.useFakeTimers();
    for (let number = 0; number < 205; number++) {
        jest.advanceTimersByTime(1);
        await rememberUpload('engineer', `/uploads/${number}`, new Uint8Array(1));
    }
    useSessionStore.setState({ session: null });
    await rememberUpload('engineer', '/uploads/late', new Uint8Array(1));
    const names = (await seen()).sort().map((name) => name.split('-')[1]);
    expect([names.length, names[0], names.at(-1)]).toEqual([200, '5.jpg', '204.jpg']);
});
