import { PHOTO_LONG_SIDE, PHOTO_MAX_BYTES, PHOTO_QUALITIES } from '@contract/uploads.contract';
import { ImageManipulator, type ImageRef, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

import { deviceFiles } from '../platform/files';
import { newId } from '../platform/ids';
import { photoFiles } from '../platform/photoFiles';
import { withSystemSheet } from '../platform/presenting';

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

export interface Picture {
    /** Of a temporary copy. */
    uri: string;
    fileName?: string | null;
}

/** The system's picker, which needs no permission. A browser and older Android pickers may give more than the limit. */
export async function pickPictures(limit: number): Promise<Picture[]> {
    const { assets } = await withSystemSheet(() =>
        launchImageLibraryAsync({
            mediaTypes: 'images',
            allowsMultipleSelection: limit > 1,
            selectionLimit: limit
        })
    );
    return assets ?? [];
}

export async function pickFromGallery(limit: number): Promise<string[]> {
    return (await pickPictures(limit)).slice(0, limit).map(({ uri }) => uri);
}

async function render(source: string | ImageRef, size?: { width: number; height: number }): Promise<ImageRef> {
    const context = ImageManipulator.manipulate(source);
    try {
        const sized = size ? context.resize(size) : context;
        // Only a browser can extend a picture, which is how it gets white behind its transparent parts.
        return await ((size && sized.extent?.({ ...size, backgroundColor: 'white' })) ?? sized).renderAsync();
    } finally {
        context.release();
    }
}

/** Measures the decoded picture, since a picker may report its sides before its EXIF rotation. */
async function scaleToFit(uri: string): Promise<ImageRef> {
    const whole = await render(uri);
    const scale = Math.min(1, PHOTO_LONG_SIDE / Math.max(whole.width, whole.height));
    const scaled = (side: number): number => Math.max(1, Math.round(side * scale));
    return render(whole, { width: scaled(whole.width), height: scaled(whole.height) }).finally(() => whole.release());
}

/** As a JPEG, a phone would make transparent parts black. WebP keeps them, and the server then puts white behind. */
function formatFor(uri: string): SaveFormat {
    return /^file:.*\.(png|webp|gif)$/i.test(uri) ? SaveFormat.WEBP : SaveFormat.JPEG;
}

async function encodeToFit(image: ImageRef, format: SaveFormat): Promise<Uint8Array<ArrayBuffer>> {
    for (const quality of PHOTO_QUALITIES) {
        const { uri } = await image.saveAsync({ format, compress: quality / 100 });
        const bytes = await photoFiles.read(uri);
        photoFiles.drop(uri);
        if (bytes.length <= PHOTO_MAX_BYTES) return bytes;
    }
    throw new Error('The photo could not be made small enough');
}

/** Compresses a picture, and moves it out of the folders that the system may clear. */
export async function keepPhoto(accountId: string, uri: string): Promise<KeptPhoto> {
    const image = await scaleToFit(uri);
    try {
        const format = formatFor(uri);
        const path = `${photoFolderOf(accountId)}/${newId()}.${format === SaveFormat.JPEG ? 'jpg' : format}`;
        await deviceFiles.write(path, await encodeToFit(image, format));
        return { path, width: image.width, height: image.height };
    } finally {
        image.release();
        photoFiles.drop(uri);
    }
}

/** An upright JPEG for the plate reader, which knows nothing of HEIC. The picture itself is left where it is. */
export async function photoAsBase64(uri: string): Promise<string | undefined> {
    // In a browser, scaling a picture here would freeze the screen.
    if (photoFiles.base64ForPage) return photoFiles.base64ForPage(uri);
    const image = await scaleToFit(uri);
    const saved = await image
        .saveAsync({ format: SaveFormat.JPEG, compress: 0.92, base64: true })
        .finally(() => image.release());
    photoFiles.drop(saved.uri);
    return saved.base64;
}

export function discardPhoto({ path }: KeptPhoto): Promise<void> {
    return deviceFiles.remove(path);
}
