import path from 'node:path';

import { sql } from 'kysely';
import compact from 'lodash/compact';
import countBy from 'lodash/countBy';
import differenceBy from 'lodash/differenceBy';
import groupBy from 'lodash/groupBy';
import intersectionBy from 'lodash/intersectionBy';
import toLower from 'lodash/toLower';
import unionBy from 'lodash/unionBy';

import type { ManualType } from '../../../../contract/manuals.contract';
import type { Db } from '../../../database/schema';
import { UsageError } from '../../../errors';
import type { ImportCounts } from '../import.types';
import type { ImportRun } from '../kinds/kind';
import { type GivenManual, saveManual } from '../kinds/manuals';
import { groupRepeats, type Repeats, saveOneByOne } from '../oneByOne';
import type { RowValues } from '../reading/rows';
import { type FiledPdf, type Filing, filingOf, findFiledPdfs, type SeenPdf } from './filedPdfs';
import { titleOf, titleWithModels, typeOf } from './naming';

/** The copies of one PDF under one maker, which make one manual. */
type Copies = Repeats<FiledPdf>;

interface Listing {
    title: string;
    type: ManualType;
    models: string[];
}

interface StoredManual extends Listing {
    sha256: string | null;
}

const identityOf = (title: string, type: ManualType): string => `${type} ${title.toLowerCase()}`;
const modelsOf = (filings: Filing[]): string[] => unionBy(compact(filings.map(({ model }) => model)), toLower);

async function storedManualsOf(db: Db, manufacturer: string): Promise<StoredManual[]> {
    const { rows } = await sql<StoredManual>`
        select title, type, sha256,
            array(select name from manual_models join models on id = model_id where manual_id = manual.id) as models
        from manuals manual join manufacturers maker on maker.id = manufacturer_id
        where fold_case(maker.name) = fold_case(${manufacturer})
        order by manual.id`.execute(db);
    return rows;
}

/** Decides which manual each of one maker's PDFs is. A stored manual keeps its title, even one that an editor changed. */
function listManuals(
    pdfs: Copies[],
    stored: StoredManual[],
    seenBefore: (SeenPdf & Filing)[],
    givenType?: ManualType
): Map<Copies, Listing> {
    const byContent = new Map(stored.map((manual) => [manual.sha256, manual]));
    const byIdentity = new Map(stored.map((manual) => [identityOf(manual.title, manual.type), manual]));
    const byPath = new Map(seenBefore.map(({ filedAs, sha256 }) => [filedAs, byContent.get(sha256)]));
    const formerFilings = groupBy(seenBefore, 'sha256');
    const claimed = new Set(pdfs.map(([{ sha256 }]) => byContent.get(sha256)));
    const takenIdentities = new Set(byIdentity.keys());
    const usesOfName = countBy(pdfs, ([{ fileName }]) => titleOf(fileName).toLowerCase());

    /** The manual that was at one of these paths, or has this name and model, unless its own file is still here. */
    function revisedBy(copies: Copies, { title, type, models }: Listing): StoredManual | undefined {
        const namesakes = compact(
            [title, titleWithModels(title, models)].map((it) => byIdentity.get(identityOf(it, type)))
        );
        const forSameModels = namesakes.filter((manual) =>
            models.length === 0 ? manual.models.length === 0 : intersectionBy(manual.models, models, toLower).length > 0
        );
        const candidates = [...compact(copies.map(({ filedAs }) => byPath.get(filedAs))), ...forSameModels];
        return candidates.find((manual) => !claimed.has(manual));
    }

    function freeTitle({ title, type, models }: Listing): string {
        const isTaken = (candidate: string): boolean => takenIdentities.has(identityOf(candidate, type));
        const wanted =
            usesOfName[title.toLowerCase()] === 1 && !isTaken(title) ? title : titleWithModels(title, models);
        let free = wanted;
        for (let number = 2; isTaken(free); number++) free = `${wanted} (${number})`;
        takenIdentities.add(identityOf(free, type));
        return free;
    }

    function list(copies: Copies): Listing {
        const title = titleOf(copies[0].fileName);
        const named = { title, type: givenType ?? typeOf(title), models: modelsOf(copies) };
        const manual = byContent.get(copies[0].sha256) ?? revisedBy(copies, named);
        if (!manual) return { ...named, title: freeTitle(named) };
        claimed.add(manual);
        const linkedElsewhere = differenceBy(
            manual.models,
            modelsOf(formerFilings[manual.sha256 ?? ''] ?? []),
            toLower
        );
        return { ...manual, models: unionBy(named.models, linkedElsewhere, toLower) };
    }

    return new Map(pdfs.map((copies) => [copies, list(copies)]));
}

async function remember(db: Db, folder: string, { filedAs, stamp, sha256 }: SeenPdf): Promise<void> {
    await db
        .insertInto('importedPdfs')
        .values({ folder, filedAs, stamp, sha256 })
        .onConflict((conflict) => conflict.columns(['folder', 'filedAs']).doUpdateSet({ stamp, sha256 }))
        .execute();
}

/** Loads PDFs filed as Maker/Model/name.pdf or Maker/name.pdf. */
export async function importManualFolder(run: ImportRun, constants: RowValues): Promise<ImportCounts> {
    const { type, active, ...others } = constants as Partial<GivenManual>;
    if (Object.keys(others).length > 0) throw new UsageError('For a folder, --set takes only type and active.');
    const { runtime, folder, options } = run;
    const db = runtime.database.system;
    const remembered = await db.selectFrom('importedPdfs').selectAll().where('folder', '=', folder).execute();
    const seenBefore = new Map(remembered.map((pdf) => [pdf.filedAs, { ...pdf, ...filingOf(pdf.filedAs) }]));
    const seenByMaker = groupBy([...seenBefore.values()], ({ manufacturer }) => manufacturer.toUpperCase());
    const pdfs = await findFiledPdfs(run, seenBefore);

    const listings = new Map<Copies, Listing>();
    for (const ofMaker of groupRepeats(pdfs, ({ manufacturer }) => [manufacturer])) {
        const [{ manufacturer }] = ofMaker;
        const copies = groupRepeats(ofMaker, ({ sha256 }) => [sha256]);
        const seen = seenByMaker[manufacturer.toUpperCase()] ?? [];
        for (const entry of listManuals(copies, await storedManualsOf(db, manufacturer), seen, type))
            listings.set(...entry);
    }

    const counts = await saveOneByOne([...listings.keys()], run, async (copies) => {
        const [{ manufacturer, filedAs, sha256 }] = copies;
        const listing = listings.get(copies) as Listing;
        const manual = { ...listing, manufacturer, active, file: path.join(folder, filedAs) };
        const outcome = await saveManual(manual, sha256, run);
        if (outcome !== 'unchanged') options.onManual?.({ ...listing, filedAs, outcome });
        const unseen = copies.filter((copy) => copy.stamp !== seenBefore.get(copy.filedAs)?.stamp);
        if (!options.dryRun) for (const copy of unseen) await remember(db, folder, copy);
        return outcome;
    });
    const gone = differenceBy(remembered, pdfs, 'filedAs').map(({ filedAs }) => filedAs);
    if (!options.dryRun)
        await sql`delete from imported_pdfs where folder = ${folder} and filed_as = any(${gone})`.execute(db);
    return counts;
}
