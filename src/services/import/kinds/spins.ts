import partition from 'lodash/partition';

import { findSpinFrames, storeFrames, storeSpinSet } from '../../spins/spins.service';
import { filePath } from '../cells/text';
import { type NamedPart, whyNotOnePart } from '../namedParts';
import { agreedContent, groupRepeats, readAllRows, type Repeats, type RowOutcome, saveOneByOne } from '../oneByOne';
import { resolveGivenPath } from '../pictures';
import { partsNamedBy } from '../staging';
import type { ImportRun, Kind } from './kind';
import { knownPart, manufacturer } from './sharedColumns';

interface SpinRow extends NamedPart {
    partIds: [string];
    folder: string;
}

const columns = {
    manufacturer: { ...manufacturer, required: false },
    ...knownPart,
    folder: { ...filePath, required: true, headings: ['frames', 'frame folder', 'directory', 'path'] }
};

async function saveSpin(repeats: Repeats<SpinRow>, { runtime, folder, options }: ImportRun): Promise<RowOutcome> {
    const patternOf = async (frames: string): Promise<string> =>
        storeFrames(runtime.publicDir, await findSpinFrames(resolveGivenPath(folder, frames)));
    const pattern = await agreedContent(repeats, 'folder', patternOf, 'A part has one 360° view.');
    const [{ partIds, folder: frames }] = repeats;
    const stored = await runtime.database.system
        .selectFrom('parts as p')
        .innerJoin('spinSets as s', 's.id', 'p.spinSetId')
        .select('s.frameUrlPattern')
        .where('p.id', '=', partIds[0])
        .executeTakeFirst();
    if (pattern === stored?.frameUrlPattern) return 'unchanged';
    if (!options.dryRun) await storeSpinSet(runtime, partIds[0], resolveGivenPath(folder, frames));
    return stored ? 'changed' : 'added';
}

export const spinsKind: Kind = {
    columns,
    async apply(batches, run) {
        const named = partsNamedBy(await readAllRows(batches, run), { columns }, run.given);
        const { rows } = await named.execute(run.runtime.database.system);
        const [clear, unclear] = partition(rows, (row): row is SpinRow => row.partIds.length === 1);
        run.refuse(unclear.map((row) => ({ line: row.line, reason: whyNotOnePart(row) })));
        const spins = groupRepeats(clear, ({ partIds }) => partIds);
        return saveOneByOne(spins, run, (repeats) => saveSpin(repeats, run));
    }
};
