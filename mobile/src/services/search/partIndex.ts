import memoize from 'lodash/memoize';

import { barcodeKey } from '../../../../contract/barcode';
import type { PartRecord } from '../../../../contract/catalogue.contract';
import type { PartSummary } from '../../../../contract/parts.contract';
import { searchKey } from '../../../../contract/searchKey';
import { lookAlikeKey, wordsOf } from '../../../../contract/searchQuery';

/** A part on the device. One that was only ever seen in a list has no barcodes or old numbers. */
export type KnownPart = PartSummary & Partial<PartRecord> & { modelNames?: string[] };

/** Words are held as " door gasket ", so that a whole word or its beginning is one `includes`. */
export interface IndexedPart {
    part: KnownPart;
    key: string;
    shape: string;
    nameWords: string;
    makerWords: string;
    modelWords: string;
}

export interface Replacement {
    oldNumber: string;
    successor: IndexedPart;
}

export interface PartIndex {
    entries: IndexedPart[];
    byNumber: Map<string, IndexedPart[]>;
    byBarcode: Map<string, IndexedPart[]>;
    byOldNumber: Map<string, Replacement[]>;
    /** By any word of the name, maker or models. */
    byWord: Map<string, IndexedPart[]>;
}

function file<Value>(map: Map<string, Value[]>, key: string, value: Value): void {
    const values = map.get(key);
    if (!values) map.set(key, [value]);
    else if (values.at(-1) !== value) values.push(value);
}

function spaced(words: string[]): { words: string[]; text: string } {
    return { words, text: ` ${words.join(' ')} ` };
}

export function indexParts(parts: KnownPart[]): PartIndex {
    const index: PartIndex = {
        entries: [],
        byNumber: new Map(),
        byBarcode: new Map(),
        byOldNumber: new Map(),
        byWord: new Map()
    };
    const byId = new Map<string, IndexedPart>();
    // Names, makers and models repeat, so each is split once.
    const partNameWords = memoize((name: string) => spaced(wordsOf(name)));
    const properNameWords = memoize((name: string) => spaced([...wordsOf(name), searchKey(name)]));

    function entryFor(part: KnownPart): IndexedPart {
        const known = byId.get(part.id);
        if (known) return known;
        const key = searchKey(part.partNumber);
        const name = partNameWords(part.name);
        const maker = properNameWords(part.manufacturer.name);
        const models = part.modelNames?.map((model) => properNameWords(model)) ?? [];
        const entry = {
            part,
            key,
            shape: lookAlikeKey(key),
            nameWords: name.text,
            makerWords: maker.text,
            modelWords: models.map(({ text }) => text).join('')
        };
        byId.set(part.id, entry);
        for (const { words } of [name, maker, ...models]) words.forEach((word) => file(index.byWord, word, entry));
        file(index.byNumber, key, entry);
        part.barcodes?.forEach((code) => file(index.byBarcode, barcodeKey(code), entry));
        return entry;
    }

    function addReplacement(oldNumber: string, successor: IndexedPart): void {
        if (oldNumber.toLowerCase() === successor.part.partNumber.toLowerCase()) return;
        file(index.byOldNumber, searchKey(oldNumber), { oldNumber, successor });
    }

    for (const entry of parts.map(entryFor)) {
        const { partNumber, replaces, replacedBy } = entry.part;
        replaces?.forEach((oldNumber) => addReplacement(oldNumber, entry));
        // The links in between may not be on the device, but a record names the end of its chain.
        replacedBy?.forEach((successor) => addReplacement(partNumber, entryFor(successor)));
    }
    index.entries = [...byId.values()];
    return index;
}

/** Every part that an old number leads to, the current ones first. Mirrors the database's `successors_of`. */
export function successorsOf({ byOldNumber }: PartIndex, key: string, makerId?: string): IndexedPart[] {
    const replacing = (oldKey: string, maker?: string): IndexedPart[] =>
        (byOldNumber.get(oldKey) ?? [])
            .map(({ successor }) => successor)
            .filter(({ part }) => maker === undefined || part.manufacturer.id === maker);
    const next = (entry: IndexedPart): IndexedPart[] =>
        replacing(entry.key, entry.part.manufacturer.id).filter((other) => other !== entry);

    const chain = new Set(replacing(key, makerId));
    for (const entry of chain) next(entry).forEach((later) => chain.add(later));
    const isReplaced = (entry: IndexedPart): number => Number(next(entry).length > 0);
    return [...chain]
        .filter(({ part }) => part.active)
        .sort((a, b) => isReplaced(a) - isReplaced(b) || Number(a.part.id) - Number(b.part.id));
}
