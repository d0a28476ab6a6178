import { FileMode, type FileHandle } from 'expo-file-system';
import * as Sharing from 'expo-sharing';

import { fileAt } from './files';
import { withSystemSheet } from './presenting';

export interface LargeFile {
    /** 0 for a file that is not there. */
    size: number;
    /** `end` is exclusive. */
    read(begin: number, end: number): Promise<Uint8Array<ArrayBuffer>>;
    /** All of it, encoded by the platform, which is far quicker at that than JavaScript on a phone. */
    base64(): Promise<string>;
}

/** Files that are written and read in pieces. Their paths are those of `deviceFiles`, which also removes them. */
export interface LargeFiles {
    open(path: string): Promise<LargeFile>;
    writeAt(path: string, offset: number, bytes: Uint8Array<ArrayBuffer>): Promise<void>;
    sharePdf(path: string): Promise<void>;
}

// A handle reports a full disk as an error, where appending with File.write raises a native exception on iOS.
function atOffset<Result>(path: string, mode: FileMode, offset: number, act: (handle: FileHandle) => Result): Result {
    const handle = fileAt(path).open(mode);
    try {
        handle.offset = offset;
        return act(handle);
    } finally {
        handle.close();
    }
}

export const largeFiles: LargeFiles = {
    async open(path) {
        const file = fileAt(path);
        return {
            size: file.exists ? file.size : 0,
            read: async (begin, end) => atOffset(path, FileMode.ReadOnly, begin, (at) => at.readBytes(end - begin)),
            base64: () => file.base64()
        };
    },
    async writeAt(path, offset, bytes) {
        const file = fileAt(path);
        if (!file.exists) file.create({ intermediates: true });
        atOffset(path, FileMode.ReadWrite, offset, (at) => at.writeBytes(bytes));
    },
    sharePdf: (path) =>
        withSystemSheet(() =>
            Sharing.shareAsync(fileAt(path).uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' })
        )
};
