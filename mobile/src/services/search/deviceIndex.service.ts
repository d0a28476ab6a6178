import { partsOnDevice } from '../catalogue/partsOnDevice';
import { indexParts, type KnownPart, type PartIndex } from './partIndex';

const indexes = new WeakMap<KnownPart[], PartIndex>();

/** An index of every part on the device, made again only when they change. */
export async function deviceIndex(): Promise<PartIndex> {
    const parts = await partsOnDevice();
    const index = indexes.get(parts) ?? indexParts(parts);
    indexes.set(parts, index);
    return index;
}
