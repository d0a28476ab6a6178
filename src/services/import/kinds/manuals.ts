import { sql } from 'kysely';
import xor from 'lodash/xor';

import type { ManualType } from '../../../../contract/manuals.contract';
import type { Db } from '../../../database/schema';
import { addManual } from '../../manuals/ingest.service';
import { checkManualFile, checksumsOf } from '../../manuals/manualFiles';
import { filePath, label, listOf, oneOf, readCode } from '../cells/text';
import { oneByOneKind } from '../oneByOne';
import { resolveGivenPath } from '../pictures';
import { active, manufacturer } from './sharedColumns';

interface ManualRow {
    manufacturer: string;
    title: string;
    type: ManualType;
    file: string;
    models?: string[];
    active?: boolean;
}

/** What the catalogue already holds of a row. */
interface Known {
    manufacturerId: string;
    /** Null for each model that it lacks. */
    modelIds: (string | null)[];
    sha256: string | null;
    active: boolean | null;
    linkedModelIds: string[];
}

const TYPE_SPELLINGS: Record<ManualType, string[]> = {
    service: ['service manual'],
    parts: ['parts manual', 'parts list', 'diagram', 'parts diagram'],
    user: ['user manual', 'user guide']
};

async function findKnown(db: Db, row: ManualRow): Promise<Known | undefined> {
    const { rows } = await sql<Known>`
        select maker.id as manufacturer_id, manual.sha256, manual.active,
            array(
                select d.id from unnest(${row.models ?? []}::text[]) given
                left join models d on d.manufacturer_id = maker.id and fold_case(d.name) = fold_case(given)
            ) as model_ids,
            array(select model_id from manual_models where manual_id = manual.id) as linked_model_ids
        from manufacturers maker
        left join manuals manual on manual.manufacturer_id = maker.id and manual.type = ${row.type}
            and fold_case(manual.title) = fold_case(${row.title})
        where fold_case(maker.name) = fold_case(${row.manufacturer})`.execute(db);
    return rows[0];
}

async function addMakerAndModels(db: Db, row: ManualRow): Promise<Known> {
    await sql`insert into manufacturers (name) values (${row.manufacturer}) on conflict do nothing`.execute(db);
    await sql`
        insert into models (manufacturer_id, name)
        select id, given from manufacturers, unnest(${row.models ?? []}::text[]) given
        where fold_case(name) = fold_case(${row.manufacturer})
        on conflict do nothing`.execute(db);
    return (await findKnown(db, row)) as Known;
}

export const manualsKind = oneByOneKind<ManualRow>({
    columns: {
        manufacturer,
        title: { ...label(300), required: true, headings: ['manual title'], looseHeadings: ['name'] },
        type: { ...oneOf(TYPE_SPELLINGS), required: true, headings: ['manual type', 'document type'] },
        file: { ...filePath, required: true, headings: ['pdf', 'file name', 'file path', 'path'] },
        models: { ...listOf((text) => readCode(text, 200)), headings: ['model', 'model names'] },
        active
    },
    identity: ['manufacturer', 'title', 'type'],
    async applyRow(row, { runtime, folder, given, dryRun }) {
        const { system } = runtime.database;
        const file = resolveGivenPath(folder, row.file);
        const known = await findKnown(system, row);
        const isSame =
            (await checksumsOf(file)).sha256 === known?.sha256 &&
            (row.active ?? known.active) === known.active &&
            (!given.has('models') || xor(known.modelIds, known.linkedModelIds).length === 0);
        const hasAllNames = known !== undefined && !known.modelIds.includes(null);

        // A refused PDF must not leave a new manufacturer or model behind.
        if (!isSame && (dryRun || !hasAllNames)) await checkManualFile(file);
        if (!dryRun) {
            const { manufacturerId, modelIds } = hasAllNames ? known : await addMakerAndModels(system, row);
            const models = given.has('models') ? modelIds.filter((id) => id !== null) : undefined;
            const { title, type, active } = row;
            await addManual(runtime, { manufacturerId, title, type, file, active, modelIds: models });
        }
        if (isSame) return 'unchanged';
        return known?.sha256 ? 'changed' : 'added';
    }
});
