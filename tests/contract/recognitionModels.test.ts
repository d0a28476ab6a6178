import { readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';

import { memory } from '@tensorflow/tfjs-core';
import sharp from 'sharp';

import { loadModel, startRuntime } from '../../recognition/model';
import { planesOf } from '../../recognition/pixels';
import { builtReaderFile } from '../support/plates/builtReader';

// For each model, places in its output and what ONNX Runtime 1.31 gives there for the middle of the demo's plate.
const CASES = JSON.parse(readFileSync('tests/fixtures/model-outputs.json', 'utf8'));

beforeAll(() => startRuntime(gunzipSync(builtReaderFile('runtime'))));

test.each<any>(CASES)('the $part gives what ONNX Runtime does, and keeps nothing', async ({ part, size, expected }) => {
    const { data, info } = await sharp('docs/plate.jpg').raw().toBuffer({ resolveWithObject: true });
    const box = { x: info.width / 2, y: info.height / 2, width: size[0] * 2, height: size[1] * 2, angle: 0 };
    const model = loadModel(builtReaderFile(part));
    const { numTensors } = memory();

    const output = await model(planesOf({ data, ...info }, box, size[0], size[1]));

    for (const [place, value] of expected) expect(output[place]).toBeCloseTo(value, 2);
    expect(memory().numTensors).toBe(numTensors);
});
