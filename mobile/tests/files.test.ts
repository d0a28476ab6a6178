import { deviceFiles } from '../src/platform/files';
import { largeFiles } from '../src/platform/largeFiles';
import { installPhoneDisk, type PhoneDisk } from './support/nativeFiles';

const PATH = 'manuals/1/record.json';
let disk: PhoneDisk;

beforeEach(async () => {
    disk = installPhoneDisk();
    await deviceFiles.remove('manuals');
    await deviceFiles.write(PATH, 'old');
});
afterEach(() => disk.restore());

test('a write that fills the disk leaves the old file, and nothing else', async () => {
    disk.fullAt = 5;
    await expect(deviceFiles.write(PATH, 'much longer')).rejects.toThrow('ENOSPC');
    expect([await deviceFiles.readText(PATH), await deviceFiles.list('manuals/1')]).toEqual(['old', ['record.json']]);
});

test('a file is whole when the app is killed while replacing it', async () => {
    disk.diesInMove = true;
    await expect(deviceFiles.write(PATH, 'new')).rejects.toThrow('killed');
    expect([await deviceFiles.readText(PATH), await deviceFiles.list('manuals/1')]).toEqual(['new', ['record.json']]);
});

test('a large file is written and read in pieces, and a piece sent again overwrites itself', async () => {
    const path = 'manuals/2/oven.pdf';
    expect((await largeFiles.open(path)).size).toBe(0);
    await largeFiles.writeAt(path, 0, Uint8Array.of(1, 2, 9));
    await largeFiles.writeAt(path, 2, Uint8Array.of(3, 4));
    expect([...(await (await largeFiles.open(path)).read(1, 10))]).toEqual([2, 3, 4]);
});
