import { sql } from 'kysely';
import chunk from 'lodash/chunk';
import compact from 'lodash/compact';
import map from 'lodash/map';
import sumBy from 'lodash/sumBy';

import { FEED_KINDS, type FeedPage } from '../../../contract/feed.contract';
import type { Db } from '../../database/schema';
import { canResume, headOfLog, latestMark, walkAfter } from './changeLog.service';
import { confirmationsFor } from './confirmations.service';
import { type Cursor, readCursor, ROW_KINDS, type RowKind, scopeOf, type Walk, writeCursor } from './feedCursor';
import { changedIds, everyId, type FeedBatch, feedBatch, idsAfter } from './feedRows';

const MAX_PAGE_BYTES = 1_000_000;
const MAX_ROWS_OF_A_KIND = 10_000;
// Parts with long descriptions fill a page early, and little is then read in vain.
const ROWS_PER_READ = 500;

export interface FeedRequest {
    cursor?: string;
    makers?: string[];
}

export interface FeedAnswer extends Pick<FeedPage, 'cursor' | 'more' | 'afresh'> {
    /** The contract's FeedPage, in pieces. Its rows come from PostgreSQL as text and are never parsed here. */
    json: string[];
    /** What `latestMark` gives for as long as nothing more changes. */
    mark: string;
}

type PageRows = Partial<Record<RowKind, FeedBatch[]>>;

/** Takes a page's worth of a walk, and gives what is left of it. */
async function takeRows(db: Db, from: string, walk: Walk, makers?: string[]): Promise<{ rows: PageRows; rest?: Walk }> {
    const rows: PageRows = {};
    let room = MAX_PAGE_BYTES;
    for (const [place, kind] of walk.kinds.entries()) {
        const source = walk.through ? changedIds(kind, from, walk.through) : everyId(kind, makers);
        const ids = await idsAfter(db, source, place === 0 ? walk.after : '0', MAX_ROWS_OF_A_KIND);
        const taken: FeedBatch[] = (rows[kind] = []);
        for (const some of chunk(ids, ROWS_PER_READ)) {
            const batch = await feedBatch(db, kind, some, room, walk.through ? makers : undefined);
            taken.push(batch);
            room -= batch.bytes;
            if (room <= 0 || sumBy(taken, 'count') === MAX_ROWS_OF_A_KIND) {
                return { rows, rest: { ...walk, kinds: walk.kinds.slice(place), after: batch.lastId } };
            }
        }
    }
    return { rows };
}

/** Parts are nearly all of a catalogue, and come last. */
async function progressOf(db: Db, { kinds, after }: Walk): Promise<number> {
    if (kinds[0] !== 'parts') return 0;
    const { rows } = await sql<{
        share: number;
    }>`select least(${after}::float / max(id), 1) as share from parts`.execute(db);
    return rows[0]?.share ?? 1;
}

function rowFields(rows: PageRows): string[] {
    const textsOf = (kind: RowKind, field: 'sent' | 'stock' | 'deleted' | 'outside'): string[] =>
        compact(map(rows[kind], field));
    const lists = ROW_KINDS.flatMap((kind) => {
        const texts = [...(kind === 'stock' ? textsOf('parts', 'stock') : []), ...textsOf(kind, 'sent')];
        return [`"${kind}":[`, ...texts.map((text, place) => (place > 0 ? ',' : '') + text), '],'];
    });
    const deleted = FEED_KINDS.map((kind) => `"${kind}":[${textsOf(kind, 'deleted')}]`);
    return [...lists, `"deleted":{${deleted}},"outside":[${textsOf('parts', 'outside')}]`];
}

async function pageInSnapshot(db: Db, request: FeedRequest, asOf: string): Promise<FeedAnswer> {
    const head = await headOfLog(db);
    const scope = scopeOf(request.makers);
    const given = readCursor(request.cursor);
    const resumed = given?.scope === scope && (await canResume(db, given)) ? given : undefined;
    const { position, confirmedPosition } = resumed ?? { position: head.position, confirmedPosition: head.position };
    const walk: Walk = resumed ? (resumed.walk ?? (await walkAfter(db, position))) : { kinds: FEED_KINDS, after: '0' };

    const { rows, rest } = await takeRows(db, position, walk, request.makers);
    const next: Cursor = {
        scope,
        head,
        confirmedPosition,
        position: rest ? position : (walk.through ?? position),
        walk: rest
    };
    const more = rest !== undefined || next.position !== head.position || (await latestMark(db)) !== head.mark;
    // Sent any sooner, a confirmation could make an outdated figure look fresh.
    const confirmed = more ? '[]' : await confirmationsFor(db, next);

    const cursor = writeCursor(more ? next : { ...next, confirmedPosition: head.position });
    const progress = rest && !rest.through ? await progressOf(db, rest) : null;
    const heading = { cursor, more, afresh: !resumed, progress, asOf };
    const json = [`${JSON.stringify(heading).slice(0, -1)},`, ...rowFields(rows), `,"confirmed":${confirmed}}`];
    return { ...heading, json, mark: head.mark };
}

/** docs/catalogue-feed.md explains the feed. `db` must not be in a transaction. */
export async function readFeed(db: Db, request: FeedRequest): Promise<FeedAnswer> {
    const asOf = new Date().toISOString();
    await sql`select number_catalogue_changes()`.execute(db);
    return db
        .transaction()
        .setIsolationLevel('repeatable read')
        .execute((snapshot) => pageInSnapshot(snapshot, request, asOf));
}
