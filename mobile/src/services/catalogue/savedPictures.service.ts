import { deviceFiles } from '../../platform/files';
import type { SavedModel } from '../../stores/catalogue.store';
import { picturePath } from './savedModelFiles';

interface SavedPicture {
    path: string;
    /** Once it has been looked up. */
    uri?: string;
}

const indexes = new WeakMap<Record<string, SavedModel>, Map<string, SavedPicture>>();

/** The device's copy of a catalogue picture, if a saved model has one. */
export function savedPictureOf(url: string, saved: Record<string, SavedModel>): SavedPicture | undefined {
    let index = indexes.get(saved);
    if (!index) {
        const pictures = Object.values(saved).flatMap(({ model, pictureSizes }) =>
            Object.keys(pictureSizes).map((kept) => [kept, { path: picturePath(model.id, kept) }] as const)
        );
        index = new Map(pictures);
        indexes.set(saved, index);
    }
    return index.get(url);
}

export async function openSavedPicture(picture: SavedPicture): Promise<void> {
    picture.uri ??= (await deviceFiles.uriOf(picture.path).catch(() => null)) ?? undefined;
}
