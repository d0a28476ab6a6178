import { Directory, File, Paths } from 'expo-file-system';

/** Paths are relative, such as `models/12/parts.json`, because iOS moves the document folder at each update. */
export interface DeviceFiles {
    /** Makes its folders, and replaces the file whole or not at all. */
    write(path: string, content: string | Uint8Array<ArrayBuffer>): Promise<void>;
    readText(path: string): Promise<string | null>;
    /** An address that an image can show until the app closes. Never store it. */
    uriOf(path: string): Promise<string | null>;
    /** 0 for a file that is not there. */
    sizeOf(path: string): Promise<number>;
    list(folder: string): Promise<string[]>;
    /** A file, or a folder and all in it. One that is not there is no error. */
    remove(path: string): Promise<void>;
    freeBytes(): Promise<number>;
}

export function fileAt(path: string): File {
    return new File(Paths.document, path);
}

// Both phones remove a file before they move another over it. If the app is killed in between, this one is whole.
const successorOf = (path: string): File => fileAt(`${path}.next`);

export const deviceFiles: DeviceFiles = {
    async write(path, content) {
        const draft = fileAt(`${path}.draft`);
        draft.create({ intermediates: true, overwrite: true });
        try {
            draft.write(content);
        } catch (error) {
            draft.delete();
            throw error;
        }
        if (fileAt(path).exists) draft.moveSync(successorOf(path), { overwrite: true });
        draft.moveSync(fileAt(path), { overwrite: true });
    },
    async readText(path) {
        const file = fileAt(path);
        if (!file.exists && successorOf(path).exists) successorOf(path).moveSync(file);
        return file.exists ? file.text() : null;
    },
    async uriOf(path) {
        const file = fileAt(path);
        return file.exists ? file.uri : null;
    },
    async sizeOf(path) {
        const file = fileAt(path);
        return file.exists ? file.size : 0;
    },
    async list(path) {
        const folder = new Directory(Paths.document, path);
        return folder.exists ? folder.list().map((entry) => entry.name) : [];
    },
    async remove(path) {
        const entries = [new Directory(Paths.document, path), fileAt(path)];
        entries.find((entry) => entry.exists)?.delete();
    },
    freeBytes: async () => Paths.availableDiskSpace
};
