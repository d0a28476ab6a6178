import { createUpload } from '@contract/uploads.contract';
import { File, UploadType } from 'expo-file-system';
import attempt from 'lodash/attempt';

export interface PhotoPost {
    url: string;
    headers: Record<string, string>;
    signal: AbortSignal;
    onProgress(fraction: number): void;
}

/** Photos by the address that the camera, the gallery or `deviceFiles.uriOf` gave. */
export interface PhotoFiles {
    read(uri: string): Promise<Uint8Array<ArrayBuffer>>;
    /** The photo untouched. Only a browser gives it, since only there can a web page decode whatever was picked. */
    base64ForPage?(uri: string): Promise<string>;
    /** Removes the app's own temporary copy, if it can. The gallery's original is never touched. */
    drop(uri: string): void;
    /** As a multipart body, with progress, which `fetch` does not give. Rejects when no answer comes. */
    post(uri: string, post: PhotoPost): Promise<{ status: number; body: string }>;
}

export const photoFiles: PhotoFiles = {
    read: (uri) => new File(uri).bytes(),
    drop: (uri) => void attempt(() => new File(uri).delete()),
    post: (uri, { url, headers, signal, onProgress }) =>
        new File(uri).upload(url, {
            uploadType: UploadType.MULTIPART,
            fieldName: createUpload.fileField,
            mimeType: 'image/jpeg',
            // A background session would wait for signal in silence, where the write queue has its own retries.
            sessionType: 'foreground',
            headers,
            signal,
            onProgress: ({ bytesSent, totalBytes }) => onProgress(bytesSent / totalBytes)
        })
};
