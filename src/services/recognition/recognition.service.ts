// Reads manuals for scanned text and drawings. Nodes take manuals in turns, and each turn goes on from the last.
import { existsSync } from 'node:fs';

import { sql, type UpdateObject } from 'kysely';

import type { Db, Schema } from '../../database/schema';
import { isDatabaseOutage } from '../../database/watchdog';
import type { Runtime } from '../../runtime';
import { manualFileOf } from '../manuals/manualFiles';
import { indexOf, replaceIndex } from '../manuals/manualIndex';
import { findFrom, storeFindings } from './findings';
import { ManualPages } from './manualPages';

/** A long scan gives way after this, so that the manuals behind it are not kept waiting for hours. */
const TURN_MS = 60_000;
const RENEW_CLAIM_MS = 15_000;
const CLAIM_END = sql<string>`now() + interval '1 minute'`;
const UNCLAIMED = { claimKey: null, claimedUntil: null };

interface Claim {
    manualId: string;
    claimKey: string;
    sha256: string;
    pages: number;
    pagesRead: number;
}

async function claimNext(db: Db): Promise<Claim | undefined> {
    const { rows } = await sql<Claim>`
        update manual_readings r set status = 'reading', claim_key = gen_random_uuid(), claimed_until = ${CLAIM_END}
        from manuals m
        where m.id = r.manual_id and r.manual_id = (
            select manual_id from manual_readings
            where status in ('waiting', 'reading') and coalesce(claimed_until < now(), true)
            order by pages_read > 0, pages - pages_read, manual_id limit 1 for no key update skip locked
        )
        returning r.manual_id, r.claim_key, m.sha256, r.pages, r.pages_read`.execute(db);
    return rows[0];
}

/** False when the claim is lost: the file was revised or deleted, or another node or an editor has taken over. */
async function advance(
    db: Db,
    { manualId, claimKey }: Claim,
    columns: UpdateObject<Schema, 'manualReadings'>
): Promise<boolean> {
    const { numUpdatedRows } = await db
        .updateTable('manualReadings')
        .set(columns)
        .where((eb) => eb.and({ manualId, claimKey, status: 'reading' }))
        .executeTakeFirstOrThrow();
    return numUpdatedRows > 0;
}

/** Advances and writes as one. The manual is locked first, as a revision locks it, so that the two cannot deadlock. */
function commit(
    db: Db,
    claim: Claim,
    columns: UpdateObject<Schema, 'manualReadings'>,
    write: (db: Db) => Promise<void>
): Promise<boolean> {
    return db.transaction().execute(async (writer) => {
        await sql`select from manuals where id = ${claim.manualId} for no key update`.execute(writer);
        const isHeld = await advance(writer, claim, columns);
        if (isHeld) await write(writer);
        return isHeld;
    });
}

/** Makes the recognised text searchable, and has the phones that hold the manual fetch what was found. */
async function finish(db: Db, claim: Claim, stopping: AbortSignal): Promise<void> {
    const { manualId } = claim;
    const { rows } = await sql<{ text: string }>`
        select coalesce(scan.text, own.text) as text
        from manual_pages own left join manual_scans scan using (manual_id, page)
        where manual_id = ${manualId} and exists (select from manual_scans where manual_id = ${manualId})
        order by page`.execute(db);
    const index =
        rows.length > 0 &&
        (await indexOf(
            rows.map(({ text }) => text),
            stopping
        ));
    await commit(db, claim, { ...UNCLAIMED, status: 'done' }, async (writer) => {
        if (index) await replaceIndex(writer, manualId, index);
        await sql`
            update manuals set content_version = content_version + 1, has_text = has_text or ${Boolean(index)}
            where id = ${manualId} and (${Boolean(index)} or exists (select from diagrams where manual_id = ${manualId}))
        `.execute(writer);
    });
}

async function takeTurn(
    { database: { system: db }, publicDir }: Runtime,
    claim: Claim,
    stopping: AbortSignal
): Promise<void> {
    const file = manualFileOf(publicDir, claim.sha256);
    if (!existsSync(file)) {
        await advance(db, claim, {
            ...UNCLAIMED,
            status: 'failed',
            problem: 'The PDF is missing from the media folder.'
        });
        return;
    }
    const pages = new ManualPages(file, claim.pages, stopping);
    const endsAt = Date.now() + TURN_MS;
    let { pagesRead } = claim;
    while (pagesRead < claim.pages && Date.now() < endsAt) {
        const findings = await findFrom(pages, pagesRead + 1, publicDir, claim.sha256);
        pagesRead = findings.lastPage;
        const store = (writer: Db): Promise<void> => storeFindings(writer, claim.manualId, findings);
        if (!(await commit(db, claim, { pagesRead, problem: pages.problem }, store))) return;
    }
    await (pagesRead < claim.pages ? advance(db, claim, UNCLAIMED) : finish(db, claim, stopping));
}

export async function recogniseWaitingManuals(runtime: Runtime, stopping: AbortSignal): Promise<void> {
    const db = runtime.database.system;
    while (!stopping.aborted) {
        const claim = await claimNext(db);
        if (!claim) return;
        const report = (err: unknown): void => {
            if (!isDatabaseOutage(err)) runtime.logger.error({ err, manualId: claim.manualId }, 'Recognition failed');
        };
        const renewing = setInterval(
            () => advance(db, claim, { claimedUntil: CLAIM_END }).catch(report),
            RENEW_CLAIM_MS
        );
        try {
            await takeTurn(runtime, claim, stopping);
        } catch (error) {
            // After a failure the claim is left to lapse, so that the manual is not tried again at once.
            if (stopping.aborted) await advance(db, claim, UNCLAIMED);
            else report(error);
        } finally {
            clearInterval(renewing);
        }
    }
}
