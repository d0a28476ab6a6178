import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import bwipjs from 'bwip-js/node';
import sharp from 'sharp';

import type { LaunchOptions } from './browserApp';

const [WIDTH, HEIGHT] = [640, 480];

/** A label on a grey box. `symbology` is bwip-js's name for it, such as `ean13` or `gs1datamatrix`. */
export async function drawLabel(symbology: string, text: string) {
    const style = { scale: 2, padding: 12, backgroundcolor: 'FFFFFF', includetext: !/matrix|qr/.test(symbology) };
    const code = await bwipjs.toBuffer({ bcid: symbology, text, ...style, ...(!style.includetext && { scale: 3 }) });
    return sharp({ create: { width: WIDTH, height: HEIGHT, channels: 3, background: '#8a8a8a' } })
        .composite([{ input: code }])
        .png()
        .toBuffer();
}

/** Chromium's fake camera. It reads its one frame each time that the app starts it. */
export function fakeCamera() {
    const folder = mkdtempSync(path.join(tmpdir(), 'spares-camera-'));
    const file = path.join(folder, 'label.y4m');
    const launchOptions: LaunchOptions = {
        permissions: ['camera'],
        args: ['--use-fake-device-for-media-stream', `--use-file-for-fake-video-capture=${file}`]
    };

    async function show(picture: Buffer) {
        const brightness = await sharp(picture).resize(WIDTH, HEIGHT).greyscale().extractChannel(0).raw().toBuffer();
        const noColour = Buffer.alloc((WIDTH * HEIGHT) / 2, 128);
        const header = Buffer.from(`YUV4MPEG2 W${WIDTH} H${HEIGHT} F5:1 Ip A1:1 C420jpeg\nFRAME\n`);
        writeFileSync(file, Buffer.concat([header, brightness, noColour]));
    }

    return {
        launchOptions,
        show,
        pointAt: async (symbology: string, text: string) => show(await drawLabel(symbology, text)),
        remove: () => rmSync(folder, { recursive: true })
    };
}
