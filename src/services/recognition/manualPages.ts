import { LRUCache } from 'lru-cache';

import { TaskFailed, WorkerProcesses } from '../../work/workerProcesses';
import type { Callout } from '../diagrams/callouts';
import type { Drawing } from '../diagrams/drawings';
import { layoutOf, type PageLayout } from '../diagrams/pageLayout';
import type { Pages } from '../diagrams/sections';
import type { PageReading } from './pageReading';
import type { PageWork, RecognitionTask } from './recognitionWorker';

const BLANK: PageReading = { layout: layoutOf([], { width: 1, height: 1 }) };
/** More than a section and the pages around it. */
const PAGES_KEPT = 24;

const worker = new WorkerProcesses<RecognitionTask>(require.resolve('./recognitionWorker'), {
    atOnce: 1,
    timeLimitMs: 10 * 60_000,
    maxMegabytes: 700,
    isUnhurried: true
});

/** A stored PDF's pages, each read in the worker when it is first asked for. A page that fails counts as blank. */
export class ManualPages implements Pages {
    /** Why the latest page that failed did so. */
    problem?: string;
    private readonly readings = new LRUCache<number, Promise<PageReading>>({
        max: PAGES_KEPT,
        memoMethod: async (page) => (await this.ask<PageReading>(page, { kind: 'page' })) ?? BLANK
    });

    constructor(
        private readonly file: string,
        private readonly count: number,
        private readonly stopping: AbortSignal
    ) {}

    async layoutOf(page: number): Promise<PageLayout> {
        return (await this.readings.memo(page)).layout;
    }

    async scanOf(page: number): Promise<PageReading['scan']> {
        return (await this.readings.memo(page)).scan;
    }

    async calloutsOn(page: number, keys: string[]): Promise<Callout[]> {
        return (await this.ask<Callout[]>(page, { kind: 'callouts', layout: await this.layoutOf(page), keys })) ?? [];
    }

    async thumbnailOf({ page, area }: Drawing): Promise<Buffer | undefined> {
        return this.ask(page, { kind: 'thumbnail', area, angle: (await this.layoutOf(page)).angle });
    }

    private async ask<Value>(page: number, work: PageWork, mayRetry = true): Promise<Value | undefined> {
        if (page < 1 || page > this.count) return undefined;
        try {
            return await worker.run<Value>({ owner: this.file }, { ...work, file: this.file, page }, this.stopping);
        } catch (error) {
            if (!(error instanceof TaskFailed)) throw error;
            // Earlier pages may have taken the memory, so the page gets one try in a new process.
            if (error.name === 'OverLimit' && mayRetry) return this.ask(page, work, false);
            this.problem = `Page ${page} was left out: ${error.message}`;
            return undefined;
        }
    }
}
