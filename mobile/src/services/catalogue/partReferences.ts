// A stored list, message or request holds only the id of a part. The part itself is in the copy.
import { partSummarySchema } from '@contract/parts.contract';
import isEqual from 'lodash/isEqual';
import isObject from 'lodash/isObject';
import keyBy from 'lodash/keyBy';
import omit from 'lodash/omit';

import { askCopy } from '../../platform/catalogueCopy';
import { isPart, readCopyStatus, recordsIn } from './copy.service';

const PART_FIELDS = Object.keys(partSummarySchema.shape);

interface PartReference {
    partInCopy?: string;
}

let idsInCopy = new Set<string>();

/** Finds out which of the records' parts the copy holds for good. True if that has changed, and they must be stored again. */
export async function checkPartReferences(records: unknown[]): Promise<boolean> {
    const ids = recordsIn(records).parts.map(({ id }) => id);
    const before = idsInCopy;
    const isLasting = ids.length > 0 && (await readCopyStatus()).isDurable;
    idsInCopy = new Set(isLasting ? await askCopy('lastingParts', ids) : []);
    return !isEqual(before, idsInCopy);
}

/** A replacer for `JSON.stringify`. A part that the copy does not hold stays whole, so that it is not lost. */
export function withPartReferences(_key: string, value: unknown): unknown {
    const isHeld = isObject(value) && isPart(value) && idsInCopy.has(value.id);
    return isHeld ? { ...omit(value, PART_FIELDS), partInCopy: value.id } : value;
}

function referencesIn(value: unknown, found: PartReference[] = []): PartReference[] {
    if (!isObject(value)) return found;
    if ('partInCopy' in value) found.push(value as PartReference);
    for (const child of Object.values(value)) referencesIn(child, found);
    return found;
}

/** Puts the parts back into freshly parsed records. One whose parts are not all here is left out, to be fetched again. */
export async function withPartsRestored<Stored>(records: Stored[]): Promise<Stored[]> {
    const references = records.map((record) => referencesIn(record));
    const ids = references.flat().map(({ partInCopy }) => String(partInCopy));
    if (ids.length === 0) return records;
    const parts = keyBy(await askCopy('readParts', ids).catch(() => []), 'id');
    idsInCopy = new Set(Object.keys(parts));
    return records.filter((_, index) =>
        references[index]?.every((reference) => {
            const part = parts[String(reference.partInCopy)];
            delete reference.partInCopy;
            return part && Object.assign(reference, part);
        })
    );
}
