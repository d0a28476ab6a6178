import { PHOTO_LONG_SIDE, PHOTO_MAX_BYTES, PHOTO_QUALITIES } from '@contract/uploads.contract';
import { ImageManipulator, type ImageRef, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

import { deviceFiles } from '../platform/files';
import { newId } from '../platform/ids';
import { photoFiles } from '../platform/photoFiles';

/** A compressed photo on this device. It is plain JSON, and stays valid across restarts and app updates. */
export interface KeptPhoto {
    /** Among `deviceFiles`. */
    path: string;
    width: number;
    height: number;
}

export function photoFolderOf(accountId: string): string {
    return `photos/${accountId}`;
}

/** The system's picker, which needs no permission. Gives the addresses of temporary copies. */
export async function pickFromGallery(limit: number): Promise<string[]> {
    const { assets } = await launchImageLibraryAsync({
        mediaTypes: 'images',
        allowsMultipleSelection: limit > 1,
        selectionLimit: limit
    });
    // A browser and older Android pickers take no notice of the limit.
    return assets?.slice(0, limit).map(({ uri }) => uri) ?? [];
}

async function render(source: string | ImageRef, size?: { width: number } | { height: number }): Promise<ImageRef> {
    const context = ImageManipulator.manipulate(source);
    try {
        return await (size ? context.resize(size) : context).renderAsync();
    } finally {
        context.release();
    }
}

/** Measures the decoded picture, since a picker may report its sides before its EXIF rotation. */
async function scaleToFit(uri: string): Promise<ImageRef> {
    const whole = await render(uri);
    if (Math.max(whole.width, whole.height) <= PHOTO_LONG_SIDE) return whole;
    const longSide = whole.width >= whole.height ? { width: PHOTO_LONG_SIDE } : { height: PHOTO_LONG_SIDE };
    return render(whole, longSide).finally(() => whole.release());
}

async function encodeToFit(image: ImageRef): Promise<Uint8Array<ArrayBuffer>> {
    for (const quality of PHOTO_QUALITIES) {
        const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: quality / 100 });
        const jpeg = await photoFiles.read(uri);
        photoFiles.drop(uri);
        if (jpeg.length <= PHOTO_MAX_BYTES) return jpeg;
    }
    throw new Error('The photo could not be made small enough');
}

/** Compresses a picture, and moves it out of the folders that the system may clear. */
export async function keepPhoto(accountId: string, uri: string): Promise<KeptPhoto> {
    const image = await scaleToFit(uri);
    try {
        const path = `${photoFolderOf(accountId)}/${newId()}.jpg`;
        await deviceFiles.write(path, await encodeToFit(image));
        return { path, width: image.width, height: image.height };
    } finally {
        image.release();
        photoFiles.drop(uri);
    }
}

export function discardPhoto({ path }: KeptPhoto): Promise<void> {
    return deviceFiles.remove(path);
}
