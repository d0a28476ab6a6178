import { existsSync } from 'node:fs';

import { sql, type Updateable } from 'kysely';

import type { ManualType } from '../../../contract/manuals.contract';
import type { Db, Schema } from '../../database/schema';
import type { Runtime } from '../../runtime';
import { checksumsOf, manualFileOf, storePdf } from './manualFiles';
import { indexOf, type ManualIndex, replaceIndex } from './manualIndex';

export interface NewManual {
    manufacturerId: string;
    title: string;
    type: ManualType;
    /** The PDF's path. */
    file: string;
    /** Replaces the manual's models. Left out, they stay as they are; so does `active`. */
    modelIds?: string[];
    active?: boolean;
}

export interface AddedManual {
    id: string;
    outcome: 'added' | 'revised' | 'unchanged';
}

export interface Revision {
    columns: Updateable<Schema['manuals']>;
    index: ManualIndex;
}

/** The slow part, done outside any transaction. Gives nothing when the file is the one already stored. */
export async function readRevision(
    publicDir: string,
    file: string,
    storedSha256?: string | null,
    stopping?: AbortSignal
): Promise<Revision | undefined> {
    const { sha256 } = await checksumsOf(file);
    if (sha256 === storedSha256 && existsSync(manualFileOf(publicDir, sha256))) return undefined;
    const { texts, ...stored } = await storePdf(publicDir, file, stopping);
    const index = await indexOf(texts, stopping);
    const updatedAt = new Date().toISOString();
    return { columns: { ...stored, pages: texts.length, hasText: index.terms.length > 0, updatedAt }, index };
}

async function setModels(db: Db, manualId: string, modelIds: string[]): Promise<void> {
    await sql`delete from manual_models where manual_id = ${manualId} and model_id <> all(${modelIds})`.execute(db);
    await sql`
        insert into manual_models (manual_id, model_id) select ${manualId}, unnest(${modelIds}::bigint[])
        on conflict do nothing`.execute(db);
}

/** Adds a manual, or revises the one with the same manufacturer, title and type. Throws `ManualRefused`. */
export async function addManual(
    { database, publicDir }: Runtime,
    { file, modelIds, ...details }: NewManual
): Promise<AddedManual> {
    const stored = await database.system
        .selectFrom('manuals')
        .select(['id', 'sha256'])
        .where('manufacturerId', '=', details.manufacturerId)
        .where(sql`fold_case(title)`, '=', sql`fold_case(${details.title})`)
        .where('type', '=', details.type)
        .executeTakeFirst();
    const revision = await readRevision(publicDir, file, stored?.sha256);
    const columns = { ...details, ...revision?.columns, sourceFile: null };

    const id = await database.system.transaction().execute(async (db) => {
        const identity = sql`manufacturer_id, fold_case(title), type`;
        const write = stored
            ? db.updateTable('manuals').set(columns).where('id', '=', stored.id).returning('id')
            : db
                  .insertInto('manuals')
                  .values(columns)
                  .onConflict((conflict) => conflict.expression(identity).doUpdateSet(columns))
                  .returning('id');
        const { id } = await write.executeTakeFirstOrThrow();
        if (revision) await replaceIndex(db, id, revision.index);
        if (modelIds) await setModels(db, id, modelIds);
        return id;
    });
    return { id, outcome: !stored?.sha256 ? 'added' : revision ? 'revised' : 'unchanged' };
}
