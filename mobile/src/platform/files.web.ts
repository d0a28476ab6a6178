import type { DeviceFiles } from './files';

const objectUrls = new Map<string, string>();

async function folderAt(names: string[], create = false): Promise<FileSystemDirectoryHandle> {
    let folder = await navigator.storage.getDirectory();
    for (const name of names) folder = await folder.getDirectoryHandle(name, { create });
    return folder;
}

function split(path: string): { folders: string[]; name: string } {
    const folders = path.split('/');
    return { name: folders.pop() ?? '', folders };
}

/** In the origin's private file system. */
export async function fileHandleAt(path: string, create = false): Promise<FileSystemFileHandle> {
    const { folders, name } = split(path);
    return (await folderAt(folders, create)).getFileHandle(name, { create });
}

export function nullIfMissing(error: unknown): null {
    if (error instanceof DOMException && error.name === 'NotFoundError') return null;
    throw error;
}

export function blobAt(path: string): Promise<File | null> {
    return fileHandleAt(path)
        .then((handle) => handle.getFile())
        .catch(nullIfMissing);
}

function forgetUrls(path: string): void {
    for (const [known, url] of objectUrls) {
        if (known !== path && !known.startsWith(`${path}/`)) continue;
        URL.revokeObjectURL(url);
        objectUrls.delete(known);
    }
}

export const deviceFiles: DeviceFiles = {
    async write(path, content) {
        const stream = await (await fileHandleAt(path, true)).createWritable();
        await stream.write(content);
        await stream.close();
        forgetUrls(path);
    },
    // A new file is empty until its first write completes.
    readText: async (path) => (await (await blobAt(path))?.text()) || null,
    async uriOf(path) {
        const blob = objectUrls.has(path) ? null : await blobAt(path);
        if (blob) objectUrls.set(path, URL.createObjectURL(blob));
        return objectUrls.get(path) ?? null;
    },
    sizeOf: async (path) => (await blobAt(path))?.size ?? 0,
    async list(path) {
        const folder = await folderAt(path.split('/')).catch(nullIfMissing);
        const names: string[] = [];
        for await (const name of folder?.keys() ?? []) names.push(name);
        return names;
    },
    async remove(path) {
        const { folders, name } = split(path);
        forgetUrls(path);
        await folderAt(folders)
            .then((folder) => folder.removeEntry(name, { recursive: true }))
            .catch(nullIfMissing);
    },
    async freeBytes() {
        const { quota = 0, usage = 0 } = await navigator.storage.estimate();
        return quota - usage;
    }
};
