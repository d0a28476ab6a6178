import type { FilePiece, PlateReading, ReaderMessage } from '@contract/plateReader.contract';
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';

import { loadModel, startRuntime } from '../../recognition/model';
import type { Model } from '../../recognition/pixels';
import { namesItsMachine, plateOf } from '../../recognition/plateFields';
import { lineReader } from '../../recognition/readLine';
import { PLATE_CHARACTERS, readPicture, type TextModels } from '../../recognition/readPicture';
import { bytesOf } from '../viewer/app';

const MAX_PHOTO_SIDE = 2_000;

type Bytes = Uint8Array<ArrayBuffer>;

const arriving = new Map<string, { body: ReadableStream<Bytes>; writer: WritableStreamDefaultWriter<Bytes> }>();

/** A file can be waited for, and unpacked, while its pieces are still coming. */
function streamOf(file: FilePiece['file']): NonNullable<ReturnType<typeof arriving.get>> {
    const known = arriving.get(file);
    if (known) return known;
    const { readable, writable } = new TransformStream<Bytes, Bytes>();
    arriving.set(file, { body: readable, writer: writable.getWriter() });
    return streamOf(file);
}

function unzipped(file: FilePiece['file']): Promise<ArrayBuffer> {
    return new Response(streamOf(file).body.pipeThrough(new DecompressionStream('gzip'))).arrayBuffer();
}

async function modelIn(file: FilePiece['file']): Promise<Model> {
    return loadModel(new Uint8Array(await new Response(streamOf(file).body).arrayBuffer()));
}

async function load(): Promise<TextModels> {
    await startRuntime(new Uint8Array(await unzipped('runtime')));
    const [finder, turner] = [await modelIn('finder'), await modelIn('turner')];
    const alphabet = await new Response(streamOf('alphabet').body).text();
    const readLine = lineReader(await modelIn('lineReader'), alphabet, PLATE_CHARACTERS);
    prepareZXingModule({ overrides: { wasmBinary: await unzipped('barcodeReader') } });
    return { finder, turner, readLine };
}

const loading = load();

async function pixelsOf(photo: Blob): Promise<ImageData> {
    const bitmap = await createImageBitmap(photo);
    const scale = Math.min(1, MAX_PHOTO_SIDE / Math.max(bitmap.width, bitmap.height));
    const [width, height] = [Math.ceil(bitmap.width * scale), Math.ceil(bitmap.height * scale)];
    const canvas = new OffscreenCanvas(width, height).getContext('2d', { willReadFrequently: true });
    if (!canvas) throw new Error('There is no canvas');
    Object.assign(canvas, { fillStyle: 'white', imageSmoothingQuality: 'high' }).fillRect(0, 0, width, height);
    canvas.drawImage(bitmap, 0, 0, width, height);
    bitmap.close();
    return canvas.getImageData(0, 0, width, height);
}

async function read(photo: ReadableStream<Bytes>): Promise<PlateReading> {
    const picture = await pixelsOf(await new Response(photo).blob());
    const lines = await readPicture(await loading, picture, namesItsMachine);
    const barcodes = await readBarcodes(picture, { textMode: 'Plain' });
    return { ...plateOf(lines), barcodes: barcodes.map(({ text }) => text) };
}

const tellPage = (message: ReaderMessage): void => postMessage(message);

onmessage = ({ data: text }: MessageEvent<string>) => {
    const { file, data, isLast } = JSON.parse(text) as FilePiece;
    const { body, writer } = streamOf(file);
    void writer.write(bytesOf(data));
    if (!isLast) return;
    void writer.close();
    if (file !== 'photo') return;
    arriving.delete(file);
    read(body).then(
        (reading) => tellPage({ type: 'read', reading }),
        (error: unknown) => tellPage({ type: 'failed', reason: String(error) })
    );
};
