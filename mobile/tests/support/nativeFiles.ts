// jest-expo runs expo-file-system's real JavaScript over a disk in memory. That disk never fills and replaces a file in
// one step, so this adds what FileSystemPath.swift and FileSystemFileHandle.kt really do.
import { File } from 'expo-file-system';

export interface PhoneDisk {
    /** A write that would take a file past this size stores what fits, and then fails. */
    fullAt: number;
    /** The app is killed after the next move has removed the file that it replaces. */
    diesInMove: boolean;
    restore(): void;
}

export function installPhoneDisk(): PhoneDisk {
    const { open, write, moveSync } = File.prototype;

    function store(bytes: Uint8Array, offset: number, put: (bytes: Uint8Array) => void) {
        put(bytes.subarray(0, Math.max(0, disk.fullAt - offset)));
        if (offset + bytes.length > disk.fullAt) throw new Error('ENOSPC (No space left on device)');
    }

    const spies = [
        jest.spyOn(File.prototype, 'write').mockImplementation(function (this: File, content) {
            store(Buffer.from(content), 0, (bytes) => write.call(this, bytes));
        }),
        jest.spyOn(File.prototype, 'open').mockImplementation(function (this: File, mode) {
            const handle = open.call(this, mode);
            const writeBytes = handle.writeBytes.bind(handle);
            handle.writeBytes = (bytes) => store(bytes, Number(handle.offset), writeBytes);
            return handle;
        }),
        jest.spyOn(File.prototype, 'moveSync').mockImplementation(function (this: File, destination, options) {
            if (options?.overwrite && destination.exists) {
                destination.delete();
                if (disk.diesInMove) throw new Error('The app was killed');
            }
            moveSync.call(this, destination);
        })
    ];
    const disk = { fullAt: Infinity, diesInMove: false, restore: () => spies.forEach((spy) => spy.mockRestore()) };
    return disk;
}
