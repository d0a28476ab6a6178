import { promisify } from 'node:util';
import { gzip } from 'node:zlib';

import { sql } from 'kysely';

import { type CatalogueSize, FEED_KINDS } from '../../../contract/feed.contract';
import type { Db } from '../../database/schema';
import { everyId, feedBatch, idsAfter } from './feedRows';

const SAMPLE_SIZE = 2_000;
const MAX_SAMPLE_BYTES = 4_000_000;
// A copy's file, with its indexes, against the text that filled it. The feed benchmark checks the estimate.
const STORED_BYTES_PER_CHARACTER = 1.5;

/** Scales up the size of the first records of each kind. */
export async function estimateCopySize(db: Db, makers?: string[]): Promise<CatalogueSize> {
    const size = { parts: 0, sentBytes: 0, storedBytes: 0 };
    for (const kind of FEED_KINDS) {
        const ids = everyId(kind, makers);
        const sample = await feedBatch(db, kind, await idsAfter(db, ids, '0', SAMPLE_SIZE), MAX_SAMPLE_BYTES);
        if (sample.count === 0) continue;
        const { rows } = await sql<{ count: number }>`select count(*)::integer from (${ids}) ids`.execute(db);
        const count = rows[0]?.count ?? 0;
        const text = [sample.sent, sample.stock].join('');
        const scale = count / sample.count;
        size.sentBytes += Math.ceil((await promisify(gzip)(text)).length * scale);
        size.storedBytes += Math.ceil(text.length * STORED_BYTES_PER_CHARACTER * scale);
        if (kind === 'parts') size.parts = count;
    }
    return size;
}
