import { writeFileSync } from 'node:fs';
import path from 'node:path';

import sharp from 'sharp';

import { frameUrlsOf } from '../../contract/spins.contract';
import { frameAfterDrag } from '../../mobile/src/utils/spinFrame';
import { storeSpinSet } from '../../src/services/spins/spins.service';
import { seedPart } from '../support/catalogue';
import { serverForFile } from '../support/serverForFile';
import { writeSpinFrames } from '../support/spinFrames';

const server = serverForFile();
const framesOf = (count: number, width?: number) => writeSpinFrames(server.runtime.settings.DATA_DIR, count, width);
const spinSetIdOf = async (partId: string) => (await server.guest.get(`/parts/${partId}`)).body.spinSetId;

test('frames are served to a guest in the order of their numbers, and no larger than is needed', async () => {
    const part = await seedPart(server.db, { partNumber: 'P-1' });
    const folder = await framesOf(24, 1500);
    writeFileSync(path.join(folder, 'Thumbs.db'), 'not a frame');
    await storeSpinSet(server.runtime, part.id, folder);

    const spinSet = (await server.guest.get(`/spin-sets/${await spinSetIdOf(part.id)}`).expect(200)).body;
    expect(spinSet.frameCount).toBe(24);
    for (const [index, url] of frameUrlsOf(spinSet).entries()) {
        const { data, info } = await sharp((await server.guest.get(url).expect(200)).body)
            .raw()
            .toBuffer({ resolveWithObject: true });
        expect(info.width).toBe(1000);
        expect(Math.abs(data[0] - (index + 1) * 3)).toBeLessThan(3);
    }
    await server.guest.get('/spin-sets/999').expect(404);
});

test('the same frames keep their set, and others replace it', async () => {
    const part = await seedPart(server.db, { partNumber: 'P-2' });
    await storeSpinSet(server.runtime, part.id, await framesOf(25));
    const first = await spinSetIdOf(part.id);
    await storeSpinSet(server.runtime, part.id, await framesOf(25));
    expect(await spinSetIdOf(part.id)).toBe(first);
    await storeSpinSet(server.runtime, part.id, await framesOf(72));
    expect(await spinSetIdOf(part.id)).not.toBe(first);
});

test('too few frames, too many, a damaged one or no folder leaves the part as it was', async () => {
    const part = await seedPart(server.db, { partNumber: 'P-3' });
    const store = (folder: string) => storeSpinSet(server.runtime, part.id, folder);
    await expect(store(await framesOf(23))).rejects.toThrow(/needs 24 to 72 pictures; .* has 23/);
    await expect(store(await framesOf(73))).rejects.toThrow(/has 73/);
    const folder = await framesOf(24);
    await expect(store(path.join(folder, 'missing'))).rejects.toThrow(/cannot be read/);
    writeFileSync(path.join(folder, 'turn 7.png'), 'damaged');
    await expect(store(folder)).rejects.toThrow('turn 7.png is not a picture');
    expect(await spinSetIdOf(part.id)).toBeNull();
});

test.each([
    [0, 100, 9],
    [0, 400, 12],
    [0, -100, 15],
    [23, 11, 0],
    [5, 3, 5]
])('from frame %i of 24, a drag of %i across a screen of 400 shows frame %i', (start, distance, frame) =>
    expect(frameAfterDrag(start, distance, 400, 24)).toBe(frame)
);
