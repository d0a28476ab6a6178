import { setImmediate } from 'node:timers/promises';

import { sql } from 'kysely';

import type { ParsedInputOf, ResponseOf } from '../../../contract/endpoint';
import type { getManualPageMoves } from '../../../contract/manuals.contract';
import type { Db } from '../../database/schema';
import { withRevision } from './manuals.service';
import { followPage, pagesOf } from './pageMoves';

/** Empty for a revision whose text was not kept. */
async function textsOfRevision(db: Db, id: string, sha256: string): Promise<string[]> {
    const { texts } = await withRevision<{ texts: string[] | null }>(
        db,
        id,
        sql`case when m.sha256 = ${sha256}
            then (select json_agg(text order by page) from manual_pages where manual_id = m.id)
            else (select to_json(texts) from manual_revisions r where r.manual_id = m.id and r.sha256 = ${sha256})
        end as texts`
    );
    return texts ?? [];
}

export async function pageMovesOf(
    db: Db,
    id: string,
    { from, to, pages }: ParsedInputOf<typeof getManualPageMoves>['query']
): Promise<ResponseOf<typeof getManualPageMoves>> {
    const before = await pagesOf(await textsOfRevision(db, id, from));
    const after = await pagesOf(await textsOfRevision(db, id, to));
    const moved: (number | null)[] = [];
    for (const page of pages) moved.push(await setImmediate(followPage(page, before, after)));
    return { pages: moved };
}
