import { createUpload } from '@contract/uploads.contract';

import { base64OfBlob } from './largeFiles.web';
import type { PhotoFiles } from './photoFiles';

export const photoFiles: PhotoFiles = {
    read: async (uri) => new Uint8Array(await (await fetch(uri)).arrayBuffer()),
    base64ForPage: async (uri) => base64OfBlob(await (await fetch(uri)).blob()),
    drop: (uri) => URL.revokeObjectURL(uri),
    async post(uri, { url, headers, signal, onProgress }) {
        const form = new FormData();
        form.append(createUpload.fileField, await (await fetch(uri, { signal })).blob(), 'photo.jpg');
        return new Promise((resolve, reject) => {
            const request = new XMLHttpRequest();
            request.open('POST', url);
            for (const [name, value] of Object.entries(headers)) request.setRequestHeader(name, value);
            request.upload.onprogress = ({ loaded, total }) => onProgress(loaded / total);
            request.onload = () => resolve({ status: request.status, body: request.responseText });
            request.onerror = reject;
            request.onabort = reject;
            signal.addEventListener('abort', () => request.abort());
            request.send(form);
        });
    }
};
