// All that the app asks of its copy of the catalogue. It runs beside SQLite: in the app on a phone, in a worker in a browser.
import { anyOf, isDamage, Sql, sql } from '@catalogue/database';
import * as catalogue from '@catalogue/index';
import type { Answer, CatalogueDb, CopyState, Holding } from '@catalogue/index';
import { FEED_KINDS, type FeedPage } from '@contract/feed.contract';
import isEqual from 'lodash/isEqual';
import noop from 'lodash/noop';

// One connection has the file. A flat battery may lose the last page, with its cursor, but cannot damage the rest.
const SETTINGS = [
    'locking_mode = exclusive',
    'journal_mode = wal',
    'synchronous = normal',
    'journal_size_limit = 1000000',
    'cache_size = -16000'
];

export interface CopyFile {
    db: CatalogueDb;
    /** False for a copy in memory, as in a second browser tab. */
    isDurable: boolean;
    /** Closes and deletes it. */
    erase(): Promise<void>;
}

export interface CopyStatus extends CopyState {
    sizeBytes: number;
    isDurable: boolean;
}

type OpenCopy = CatalogueDb & Pick<CopyFile, 'isDurable'>;

/** The space of dropped parts goes back to the device only once the log has been written to the file. */
const shrink = (db: CatalogueDb): Promise<void> => sql`pragma wal_checkpoint(truncate)`.run(db);

const operations = {
    ...catalogue,

    async status(db: OpenCopy): Promise<CopyStatus> {
        const size = await sql`select page_count * page_size as bytes from pragma_page_count, pragma_page_size`.first<{
            bytes: number;
        }>(db);
        return { ...(await catalogue.copyState(db)), sizeBytes: size?.bytes ?? 0, isDurable: db.isDurable };
    },

    /** A full pass counts as a change only when it ends, so that screens are not read again at each of its pages. */
    async applyFeedPage(
        db: CatalogueDb,
        askedCursor: string | null,
        bytes: Uint8Array,
        holding: Holding
    ): Promise<{ more: boolean; hasChanged: boolean }> {
        const page = JSON.parse(new TextDecoder().decode(bytes)) as FeedPage;
        const { cursor, progress } = await catalogue.copyState(db);
        // The file was replaced while the page was on its way.
        if (cursor !== askedCursor) return { more: true, hasChanged: true };
        const isFullPass = page.afresh || progress !== null;
        await catalogue.applyPage(db, page, holding);
        if (isFullPass && !page.more) await shrink(db).catch(noop);
        const news = [
            page.stock,
            page.outside,
            page.confirmed,
            ...FEED_KINDS.flatMap((kind) => [page[kind], page.deleted[kind]])
        ];
        return { more: page.more, hasChanged: isFullPass ? !page.more : news.some((rows) => rows.length > 0) };
    },

    /** Says whether anything changed, which after most polls it has not. */
    async keepPoll(db: CatalogueDb, answer: Pick<Answer, 'stock' | 'gone'>, askedAt: number): Promise<boolean> {
        const ids = (answer.stock ?? []).map(({ partId }) => partId);
        const before = await catalogue.readParts(db, ids);
        await catalogue.keepAnswer(db, answer, askedAt);
        return Boolean(answer.gone?.parts?.length) || !isEqual(before, await catalogue.readParts(db, ids));
    },

    async dropFeed(db: CatalogueDb): Promise<void> {
        await catalogue.forgetCopy(db);
        await shrink(db);
    },

    /** Those of the parts that stay in the copy whatever the engineer chooses to keep. */
    async lastingParts(db: CatalogueDb, ids: string[]): Promise<string[]> {
        const found =
            await sql`select part_id as id from stock where part_id in ${anyOf(ids.map(Number))} and seen_at is not null`.ids(
                db
            );
        return found.map(String);
    }
};

type Operations = typeof operations;
type Operation<Input extends unknown[], Output> = (db: OpenCopy, ...input: Input) => Promise<Output>;
type InputOf<Name extends keyof Operations> = Operations[Name] extends Operation<infer Input, unknown> ? Input : never;
type OutputOf<Name extends keyof Operations> = Operations[Name] extends Operation<never, infer Output> ? Output : never;

export type AskCopy = <Name extends keyof Operations>(name: Name, ...input: InputOf<Name>) => Promise<OutputOf<Name>>;

/**
 * Runs operations one at a time and in order, so that a read sees every write asked for before it, and none half done.
 * A file that is damaged, or of another version, is replaced by an empty one, which the feed fills again.
 */
export function serveCopy(open: () => Promise<CopyFile>): AskCopy {
    let file: CopyFile | undefined;
    let db: OpenCopy | undefined;
    let lastTurn: Promise<unknown> = Promise.resolve();

    async function discard(): Promise<void> {
        const unusable = file;
        file = db = undefined;
        await unusable?.erase();
    }

    async function prepared(): Promise<OpenCopy> {
        file ??= await open();
        for (const setting of SETTINGS) await new Sql(`pragma ${setting}`).run(file.db);
        if (await catalogue.prepareCopy(file.db)) return { ...file.db, isDurable: file.isDurable };
        await discard();
        return prepared();
    }

    return (name, ...input) => {
        const operation = operations[name] as Operation<unknown[], OutputOf<typeof name>>;
        const run = async (): ReturnType<typeof operation> => operation((db ??= await prepared()), ...input);
        const turn = lastTurn.then(run).catch(async (error: unknown) => {
            if (isDamage(error)) await discard();
            throw error;
        });
        lastTurn = turn.catch(noop);
        return turn;
    };
}
