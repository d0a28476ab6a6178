import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { crc32 } from 'node:zlib';

import sharp from 'sharp';

import { mediaDirOf } from '../../src/config/paths';
import type { TestAccount, TestServer } from './testServer';

export function plainImage(width = 640, height = 480, background = 'steelblue') {
    return sharp({ create: { width, height, channels: 3, background } });
}

/** Noise, which compresses worse than any photograph. */
export function noisyImage(width: number, height: number) {
    const noise = { type: 'gaussian', mean: 128, sigma: 60 } as const;
    return sharp({ create: { width, height, channels: 3, background: 'grey', noise } });
}

/** A tiny file whose header gives this size. */
export async function pngClaiming(width: number, height: number) {
    const png = await plainImage(8, 8).png().toBuffer();
    png.writeUInt32BE(width, 16);
    png.writeUInt32BE(height, 20);
    png.writeUInt32BE(crc32(png.subarray(12, 29)), 29);
    return png;
}

/** Gives the URL of a new upload of this account's. */
export async function uploadPhoto({ api }: Pick<TestAccount, 'api'>): Promise<string> {
    const jpeg = await plainImage().jpeg().toBuffer();
    return (await api.post('/uploads').attach('file', jpeg, 'photo.jpg').expect(201)).body.url;
}

/** The URL of every upload that has a file on disk. */
export function uploadsOnDisk({ runtime }: Pick<TestServer, 'runtime'>) {
    const folder = path.join(mediaDirOf(runtime.settings.DATA_DIR), 'private');
    const names = existsSync(folder) ? readdirSync(folder, { recursive: true, encoding: 'utf8' }) : [];
    return names.filter((name) => name.endsWith('.jpg')).map((name) => `/uploads/${path.basename(name, '.jpg')}`);
}
