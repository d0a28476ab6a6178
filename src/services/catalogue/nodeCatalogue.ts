import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import some from 'lodash/some';

import { isDamage } from '../../../catalogue/database';
import { isDatabaseOutage } from '../../database/watchdog';
import { Refusal } from '../../errors';
import type { Runtime } from '../../runtime';
import { CHANGE_CHANNEL, hasOnlyStockChangedSince, latestMark } from '../feed/changeLog.service';
import { readFeed } from '../feed/feed.service';
import { CopyFile } from './copyFile';
import type { ReadInput, ReadName, ReadResult } from './copyWorker';
import { withCurrentStock } from './stock.service';

// An edit reaches the copy well within this. A large import does not, and is not worth waiting for.
const WAIT_FOR_CHANGES_MS = 1_000;
const WAIT_FOR_FIRST_COPY_MS = 5_000;
// Changes are announced, so this is for trying again after a failure.
const CHECK_EVERY_MS = 2_000;

/** This node's own copy of the catalogue. It follows the feed as a phone does, and answers searching and browsing. */
export class NodeCatalogue {
    private readonly file: CopyFile;
    /** Absent until the file has been opened. */
    private cursor?: string;
    /** The state of the catalogue that the copy last equalled. Until there is one, the copy answers nothing. */
    private mark?: string;
    private behindSince?: number;
    private isDamaged = false;
    private isClosed = false;
    private checks?: NodeJS.Timeout;
    private lastRound = Promise.resolve();
    private nextRound?: Promise<void>;

    constructor(private readonly runtime: Runtime) {
        const { CATALOGUE_DIR, DATA_DIR } = runtime.settings;
        this.file = new CopyFile(CATALOGUE_DIR ?? path.join(DATA_DIR, 'catalogue'));
    }

    /** Waits a few seconds for the copy. A large one goes on building while the node serves everything else. */
    async open(): Promise<void> {
        await this.runtime.database.listen(CHANGE_CHANNEL, () => void this.catchUp());
        this.checks = setInterval(() => void this.catchUp(), CHECK_EVERY_MS).unref();
        await this.catchUpBy(Date.now() + WAIT_FOR_FIRST_COPY_MS);
    }

    lagSeconds(): number {
        return this.behindSince === undefined ? 0 : (Date.now() - this.behindSince) / 1000;
    }

    checkReady(): void {
        if (!this.mark)
            throw new Refusal(503, 'starting', 'The server is still loading the catalogue. Try again shortly.');
    }

    /** The answer as JSON. It shows every edit committed so far, or, during a large import, at least the present stock. */
    async readText<Name extends ReadName>(name: Name, ...input: ReadInput<Name>): Promise<string> {
        if (!this.mark) await this.catchUpBy(Date.now() + WAIT_FOR_FIRST_COPY_MS);
        const { guest } = this.runtime.database;
        // The copy is nearly always up to date, so it is read while the database is asked whether it is.
        const markBefore = this.mark;
        const [json, mark] = await Promise.all([this.readFile(name, input), latestMark(guest)]);
        if (mark === markBefore) return json;
        // A stock file changes only the figures in an answer, unless that leaves out what is not in stock.
        const isWorthWaiting = some(input, 'inStock') || !(await hasOnlyStockChangedSince(guest, markBefore as string));
        return isWorthWaiting && (await this.waitForChanges())
            ? this.readFile(name, input)
            : withCurrentStock(guest, json);
    }

    async read<Name extends ReadName>(name: Name, ...input: ReadInput<Name>): Promise<ReadResult<Name>> {
        return JSON.parse(await this.readText(name, ...input)) as ReadResult<Name>;
    }

    /** The same only for as long as every read would give the same answer. There is none while the copy is behind. */
    async version(): Promise<string | undefined> {
        const isCurrent =
            (await latestMark(this.runtime.database.guest)) === this.mark || (await this.waitForChanges());
        return isCurrent ? this.mark : undefined;
    }

    async close(): Promise<void> {
        this.isClosed = true;
        clearInterval(this.checks);
        await this.lastRound;
        this.mark = undefined;
        await this.file.close();
    }

    private readFile(name: ReadName, input: unknown[]): Promise<string> {
        this.checkReady();
        return this.file.read(name, input).catch((error: unknown) => {
            this.isDamaged ||= isDamage(error);
            throw error;
        });
    }

    private waitForChanges(): Promise<boolean> {
        return this.catchUpBy((this.behindSince ?? Date.now()) + WAIT_FOR_CHANGES_MS);
    }

    private catchUpBy(deadline: number): Promise<boolean> {
        return Promise.race([
            this.catchUp().then(() => this.behindSince === undefined),
            sleep(Math.max(deadline - Date.now(), 0), false, { ref: false })
        ]);
    }

    /** Ends once all that was committed before the call is in the copy, or the attempt has failed. */
    private catchUp(): Promise<void> {
        this.nextRound ??= this.lastRound = this.lastRound.then(async () => {
            this.nextRound = undefined;
            await this.follow().catch((err: unknown) => {
                this.isDamaged ||= isDamage(err);
                if (isDatabaseOutage(err)) return;
                this.runtime.logger.error({ err }, 'The copy of the catalogue could not be brought up to date');
            });
        });
        return this.nextRound;
    }

    private async storedCursor(): Promise<string | undefined> {
        if (this.isDamaged || !this.file.exists()) return undefined;
        try {
            return (await this.file.writer.run('prepare')) ?? undefined;
        } catch (error) {
            if (isDamage(error)) return undefined;
            throw error;
        }
    }

    private async follow(): Promise<void> {
        const { system } = this.runtime.database;
        if (this.isClosed) return;
        this.behindSince ??= Date.now();
        this.isDamaged ||= this.cursor !== undefined && !this.file.exists();
        if (this.isDamaged) this.mark = this.cursor = undefined;
        if ((await latestMark(system)) !== this.mark) await this.applyFeed();
        this.behindSince = undefined;
    }

    private async applyFeed(): Promise<void> {
        const { database, logger } = this.runtime;
        let page = await readFeed(database.system, { cursor: this.cursor ?? (await this.storedCursor()) });
        // A copy that is answering stays usable through a full pass. Any other is quicker to build from nothing.
        const isBuilding = page.afresh && !this.mark;
        const isLongBuild = isBuilding && page.more;
        if (isBuilding) {
            logger.info('Building the copy of the catalogue');
            await this.file.empty();
            this.isDamaged = false;
        }
        while (!this.isClosed) {
            const next = page.more ? readFeed(database.system, { cursor: page.cursor }) : undefined;
            next?.catch(() => undefined); // Its failure is raised where it is awaited.
            await this.file.writer.run('apply', page.json);
            this.cursor = page.cursor;
            if (!next) {
                // A new thread starts without the memory that the build left behind.
                if (isLongBuild) await this.file.writer.stop().then(() => this.file.writer.run('prepare'));
                this.mark = page.mark;
                return;
            }
            page = await next;
        }
    }
}
