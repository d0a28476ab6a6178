// The device's copy of the catalogue is the one place where a part is kept. Every answer that carries one is written to it.
import type { Answer, SeenPart } from '@catalogue/index';
import {
    type Manufacturer,
    manufacturerSchema,
    type ModelDetail,
    type ModelSummary,
    modelSummarySchema
} from '@contract/catalogue.contract';
import { type PartSummary, partSummarySchema } from '@contract/parts.contract';
import keyBy from 'lodash/keyBy';
import once from 'lodash/once';
import type { z } from 'zod';

import { askCopy } from '../../platform/catalogueCopy';
import { CopyNotLoaded } from '../../platform/copyNotLoaded';
import type { CopyStatus } from '../../platform/copyOperations';
import { reportCrash } from '../../platform/crashReports';
import { useCopyStore } from '../../stores/catalogueCopy.store';

function shapedLike<Shape extends object>(schema: z.ZodObject): (value: object) => value is Shape {
    const fields = Object.keys(schema.shape);
    return (value): value is Shape => fields.every((field) => field in value);
}

export const isPart = shapedLike<SeenPart>(partSummarySchema);
const isModel = shapedLike<ModelSummary | ModelDetail>(modelSummarySchema);
const isManufacturer = shapedLike<Manufacturer>(manufacturerSchema);

type Records = Required<Pick<Answer, 'manufacturers' | 'models' | 'parts'>> & Pick<Answer, 'model'>;

/** Each kind of record has one shape, so this finds them in searches, lists, messages and manuals alike. */
export function recordsIn(value: unknown, found: Records = { manufacturers: [], models: [], parts: [] }): Records {
    if (typeof value !== 'object' || value === null) return found;
    if (isPart(value)) found.parts.push(value);
    else if (isManufacturer(value)) found.manufacturers.push(value);
    else if (isModel(value)) {
        if ('parts' in value) found.model = value;
        else found.models.push(value);
    }
    for (const child of Object.values(value)) recordsIn(child, found);
    return found;
}

const listeners: (() => void)[] = [];
export const onCopyChange = (listener: () => void): void => void listeners.push(listener);
export const announceCopyChange = (): void => listeners.forEach((listener) => listener());

export async function readCopyStatus(): Promise<CopyStatus> {
    const status = await askCopy('status');
    useCopyStore.setState({ status });
    return status;
}

/** `askedAt` is when the request began: answers overtake each other on a weak link, and the newest must win. */
export async function writeToCopy(records: Answer, askedAt: number): Promise<void> {
    await askCopy('keepAnswer', records, askedAt);
    announceCopyChange();
}

const reportOnce = once(reportCrash);

/** When the copy fails, as on a full disk, screens work from the server and hide the fault. Once is enough to hear of it. */
export function reportCopyFailure(error: unknown): void {
    if (!(error instanceof CopyNotLoaded)) reportOnce(error);
}

/** Writes an answer's parts, models and makers to the copy. `callApi` does so by itself; call it for what comes by socket. */
export function keepAnswer(answer: unknown, askedAt = Date.now()): void {
    const records = recordsIn(answer);
    const { manufacturers, models, parts } = records;
    if (manufacturers.length + models.length + parts.length > 0) writeToCopy(records, askedAt).catch(reportCopyFailure);
}

let batch: { ids: string[]; parts: Promise<Record<string, PartSummary>> } | undefined;

/** The rows that mount together are read together. */
export async function partInCopy(id: string): Promise<PartSummary | undefined> {
    if (!batch) {
        const ids: string[] = [];
        const parts = Promise.resolve().then(async () => {
            batch = undefined;
            return keyBy(await askCopy('readParts', ids), 'id');
        });
        batch = { ids, parts };
    }
    batch.ids.push(id);
    return (await batch.parts)[id];
}
