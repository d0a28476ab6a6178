// A browser copies a whole file to add to it, so a large file is a folder of pieces, each named by its offset.
import { blobAt, deviceFiles } from './files.web';
import type { LargeFiles } from './largeFiles';

const SAVE_TIME_MS = 60_000;

async function joinPieces(path: string): Promise<Blob> {
    const offsets = (await deviceFiles.list(path))
        .map(Number)
        .filter(Number.isInteger)
        .sort((a, b) => a - b);
    const pieces = await Promise.all(offsets.map((offset) => blobAt(`${path}/${offset}`)));
    const parts: Blob[] = [];
    let size = 0;
    for (const [index, offset] of offsets.entries()) {
        // Pieces overlap when two tabs fetch the same file.
        const part = offset <= size ? pieces[index]?.slice(size - offset) : undefined;
        if (!part) break;
        parts.push(part);
        size += part.size;
    }
    return new Blob(parts, { type: 'application/pdf' });
}

export function base64OfBlob(blob: Blob): Promise<string> {
    return new Promise((resolve, reject) => {
        const reader = new FileReader();
        reader.onload = () => resolve(String(reader.result).replace(/^[^,]*,/, ''));
        reader.onerror = () => reject(reader.error);
        reader.readAsDataURL(blob);
    });
}

export const largeFiles: LargeFiles = {
    async open(path) {
        const blob = await joinPieces(path);
        return {
            size: blob.size,
            read: async (begin, end) => new Uint8Array(await blob.slice(begin, end).arrayBuffer()),
            base64: () => base64OfBlob(blob)
        };
    },
    writeAt: (path, offset, bytes) => deviceFiles.write(`${path}/${offset}`, bytes),
    async sharePdf(path) {
        const link = document.createElement('a');
        link.href = URL.createObjectURL(await joinPieces(path));
        link.download = path.slice(path.lastIndexOf('/') + 1);
        link.click();
        setTimeout(() => URL.revokeObjectURL(link.href), SAVE_TIME_MS);
    }
};
