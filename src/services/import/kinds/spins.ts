import { sql } from 'kysely';

import type { Db } from '../../../database/schema';
import { OperatorError } from '../../../errors';
import { findSpinFrames, storeFrames, storeSpinSet } from '../../spins/spins.service';
import { filePath } from '../cells/text';
import { oneByOneKind } from '../oneByOne';
import { resolveGivenPath } from '../pictures';
import { unknownPart } from '../staging';
import { manufacturer, partNumber } from './sharedColumns';

interface SpinRow {
    manufacturer: string;
    part_number: string;
    folder: string;
}

function findPart(db: Db, row: SpinRow): Promise<{ id: string; frameUrlPattern: string | null }> {
    return db
        .selectFrom('parts as p')
        .innerJoin('manufacturers as m', 'm.id', 'p.manufacturerId')
        .leftJoin('spinSets as s', 's.id', 'p.spinSetId')
        .select(['p.id', 's.frameUrlPattern'])
        .where(sql`fold_case(m.name)`, '=', sql`fold_case(${row.manufacturer})`)
        .where(sql`fold_case(p.part_number)`, '=', sql`fold_case(${row.part_number})`)
        .executeTakeFirstOrThrow(() => new OperatorError(unknownPart(row.manufacturer, row.part_number)));
}

export const spinsKind = oneByOneKind<SpinRow>({
    columns: {
        manufacturer,
        part_number: partNumber,
        folder: { ...filePath, required: true, headings: ['frames', 'frame folder', 'directory', 'path'] }
    },
    identity: ['manufacturer', 'part_number'],
    async applyRow(row, { runtime, folder, dryRun }) {
        const part = await findPart(runtime.database.system, row);
        const frames = resolveGivenPath(folder, row.folder);
        const pattern = await storeFrames(runtime.publicDir, await findSpinFrames(frames));
        if (pattern === part.frameUrlPattern) return 'unchanged';
        if (!dryRun) await storeSpinSet(runtime, part.id, frames);
        return part.frameUrlPattern ? 'changed' : 'added';
    }
});
