import { existsSync } from 'node:fs';

import { sql } from 'kysely';
import intersection from 'lodash/intersection';
import xor from 'lodash/xor';

import type { ManualType } from '../../../../contract/manuals.contract';
import type { Db } from '../../../database/schema';
import { OperatorError } from '../../../errors';
import { addManual } from '../../manuals/ingest.service';
import { checkManualFile, checksumsOf, manualFileOf } from '../../manuals/manualFiles';
import { readCode } from '../cells/code';
import { quoted } from '../cells/column';
import { fromHtml } from '../cells/html';
import { filePath, label, listOf, oneOf } from '../cells/text';
import { agreedContent, groupRepeats, readAllRows, type Repeats, type RowOutcome, saveOneByOne } from '../oneByOne';
import { resolveGivenPath } from '../pictures';
import type { ImportRun, Kind } from './kind';
import { modelsMeant, UNCLEAR_MODELS } from './modelLists';
import { active, manufacturer } from './sharedColumns';

export type GivenManual = {
    manufacturer: string;
    title: string;
    type: ManualType;
    file: string;
    models?: string[];
    active?: boolean;
};

type ManualRow = GivenManual & { line: number };

/** What the catalogue already holds of a manual. */
interface Known {
    manufacturerId: string;
    /** Null for each model that it lacks. */
    modelIds: (string | null)[];
    title: string | null;
    sha256: string | null;
    active: boolean | null;
    linkedModelIds: string[];
}

const TYPE_SPELLINGS: Record<ManualType, string[]> = {
    service: ['service manual'],
    parts: ['parts manual', 'parts list', 'diagram', 'parts diagram'],
    user: ['user manual', 'user guide']
};

async function findKnown(db: Db, row: GivenManual): Promise<Known | undefined> {
    const { rows } = await sql<Known>`
        select maker.id as manufacturer_id, manual.title, manual.sha256, manual.active,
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

async function addMakerAndModels(db: Db, row: GivenManual): Promise<Known> {
    await sql`insert into manufacturers (name) values (${row.manufacturer}) on conflict do nothing`.execute(db);
    await sql`
        insert into models (manufacturer_id, name)
        select id, given from manufacturers, unnest(${row.models ?? []}::text[]) given
        where fold_case(name) = fold_case(${row.manufacturer})
        on conflict do nothing`.execute(db);
    return (await findKnown(db, row)) as Known;
}

function isForOtherModels({ modelIds, linkedModelIds }: Known): boolean {
    return modelIds.length > 0 && linkedModelIds.length > 0 && intersection(modelIds, linkedModelIds).length === 0;
}

/** Adds or revises a manual, whose `file` is a whole path with this checksum. */
export async function saveManual(manual: GivenManual, sha256: string, run: ImportRun): Promise<RowOutcome> {
    const { runtime, given, options } = run;
    const { system } = runtime.database;
    const { title, type, file, active } = manual;
    const known = await findKnown(system, manual);
    if (known?.sha256 && known.sha256 !== sha256 && isForOtherModels(known)) {
        throw new OperatorError(
            `${quoted(title)} is already the title of another file, for other models. Give this manual a title of its own.`
        );
    }
    const isSame =
        sha256 === known?.sha256 &&
        title === known.title &&
        (active ?? known.active) === known.active &&
        (!given.has('models') || xor(known.modelIds, known.linkedModelIds).length === 0);
    if (isSame && existsSync(manualFileOf(runtime.publicDir, sha256))) return 'unchanged';
    const hasAllNames = known !== undefined && !known.modelIds.includes(null);

    // A refused PDF must not leave a new manufacturer or model behind.
    if (sha256 !== known?.sha256 && (options.dryRun || !hasAllNames)) await checkManualFile(file);
    if (!options.dryRun) {
        const { manufacturerId, modelIds } = hasAllNames ? known : await addMakerAndModels(system, manual);
        const models = given.has('models') ? modelIds.filter((id) => id !== null) : undefined;
        await addManual(runtime, { manufacturerId, title, type, file, active, modelIds: models });
    }
    if (isSame) return 'unchanged';
    return known?.sha256 ? 'changed' : 'added';
}

async function modelsOf(db: Db, repeats: Repeats<ManualRow>): Promise<string[]> {
    const { rows } = await sql<{ cell: string; names: string[] | null }>`
        select cell, ${modelsMeant(sql`m.id`, sql`cell`)} as names
        from unnest(${repeats.flatMap(({ models = [] }) => models)}::text[]) cell
        left join manufacturers m on fold_case(m.name) = fold_case(${repeats[0].manufacturer})`.execute(db);
    return rows.flatMap(({ cell, names }) => {
        if (!names) throw new OperatorError(`models ${quoted(cell)} ${UNCLEAR_MODELS}`);
        return names;
    });
}

async function saveRows(repeats: Repeats<ManualRow>, run: ImportRun): Promise<RowOutcome> {
    const [first] = repeats;
    const checksumOf = async (file: string): Promise<string> =>
        (await checksumsOf(resolveGivenPath(run.folder, file))).sha256;
    const sha256 = await agreedContent(repeats, 'file', checksumOf, 'Give each manual a title of its own.');
    const models = await modelsOf(run.runtime.database.system, repeats);
    const last = repeats.findLast((row) => row.active !== undefined);
    if (last && repeats.some((row) => row.active === !last.active)) {
        run.options.onWarning?.({ line: last.line, reason: 'Repeated rows disagree on active. The last was taken.' });
    }
    const file = resolveGivenPath(run.folder, first.file);
    return saveManual({ ...first, file, models, active: last?.active }, sha256, run);
}

export const manualsKind: Kind = {
    columns: {
        manufacturer,
        title: { ...fromHtml(label(300)), required: true, headings: ['manual title'], looseHeadings: ['name'] },
        type: { ...oneOf(TYPE_SPELLINGS), required: true, headings: ['manual type', 'document type'] },
        file: { ...filePath, required: true, headings: ['pdf', 'file name', 'file path', 'path'] },
        models: { ...listOf((text, context) => readCode(text, 200, context)), headings: ['model', 'model names'] },
        active
    },
    async apply(batches, run) {
        const rows = (await readAllRows(batches, run)) as ManualRow[];
        const manuals = groupRepeats(rows, (row) => [row.manufacturer, row.title, row.type]);
        return saveOneByOne(manuals, run, (repeats) => saveRows(repeats, run));
    }
};
