import type { Manual } from '@contract/manuals.contract';
import { type AppMessage, type PageMessage, pageMessageSchema, type Resource } from '@contract/viewerMessages';
import attempt from 'lodash/attempt';

import { readViewerAsset } from '../../platform/viewerAssets';
import { base64Of } from '../../utils/base64';
import { RequestFailure } from '../apiClient';
import type { DownloadedCopy } from '../downloads/downloadedCopy';
import { fetchPageImage, fetchRange, fetchScan } from './manualStream';

/** Few enough that a page's picture, which does not queue, finds room on a weak link. */
export const RANGES_AT_ONCE = 3;

const RETRY_DELAYS_MS = [500, 1_000, 2_000];
const LAST_RETRY_DELAY_MS = 4_000;

export type BridgeStatus =
    | 'reading'
    /** There is no signal, and some of the manual has been shown. */
    | 'waiting'
    /** There is no signal, and none of it has. */
    | 'unavailable'
    /** Android's WebView is too old to run the page. */
    | 'outdatedWebView'
    | 'failed';

export type PageEvent = Exclude<PageMessage, { type: 'request' | 'unreadable' | 'outdatedWebView' }>;

export interface BridgeEnds {
    manual: Manual;
    /** Asked at each read, so that a download that finishes takes over from the stream. */
    localFile(): Pick<DownloadedCopy, 'readRange' | 'scan'> | undefined;
    post(text: string): void;
    onEvent(event: PageEvent): void;
    onStatus(status: BridgeStatus): void;
}

/** The app's side of the bridge to one viewer page. It answers the page's requests, through any loss of signal. */
export class ViewerBridge {
    private readonly life = new AbortController();
    private readonly queuedRanges: (() => Promise<void>)[] = [];
    private rangesUnderWay = 0;
    private stalledReads = 0;
    private hasShownContent = false;

    constructor(private readonly ends: BridgeEnds) {}

    send(message: AppMessage): void {
        if (!this.life.signal.aborted) this.ends.post(JSON.stringify(message));
    }

    receive(text: string): void {
        const message = pageMessageSchema.safeParse(attempt(JSON.parse, text)).data;
        if (!message || this.life.signal.aborted) return;
        if (message.type === 'unreadable') this.fail();
        else if (message.type === 'outdatedWebView') this.fail(message.type);
        else if (message.type !== 'request') this.ends.onEvent(message);
        else if (message.resource.kind !== 'range') void this.answer(message.id, message.resource);
        else {
            this.queuedRanges.push(() => this.answer(message.id, message.resource));
            void this.takeNextRange();
        }
    }

    close(): void {
        this.life.abort();
        this.queuedRanges.length = 0;
    }

    private fail(status: BridgeStatus = 'failed'): void {
        if (!this.life.signal.aborted) this.ends.onStatus(status);
        this.close();
    }

    private async takeNextRange(): Promise<void> {
        if (this.rangesUnderWay >= RANGES_AT_ONCE) return;
        this.rangesUnderWay++;
        while (this.queuedRanges.length > 0) await this.queuedRanges.shift()?.();
        this.rangesUnderWay--;
    }

    private async answer(id: number, resource: Resource): Promise<void> {
        try {
            // The page can be read without its picture or its recognised words, so they are not worth a second try.
            const isOptional = resource.kind === 'image' || resource.kind === 'scan';
            const reading = isOptional ? this.read(resource).catch(() => null) : this.persist(resource);
            const data = await reading;
            if (data !== null && resource.kind !== 'bundle') this.hasShownContent = true;
            this.send({ type: 'reply', id, data });
        } catch {
            this.fail();
        }
    }

    private async persist(resource: Resource): Promise<string> {
        for (let failures = 0; ; failures++) {
            try {
                const data = await this.read(resource);
                if (failures > 0) this.countStalled(-1);
                return data;
            } catch (error) {
                // On the web, bundles come by `fetch`, which reports lost signal as a TypeError.
                const isBundleLost = resource.kind === 'bundle' && error instanceof TypeError;
                if (!isBundleLost && !(error instanceof RequestFailure && error.isTransient)) throw error;
                if (failures === 0) this.countStalled(1);
            }
            await this.pause(RETRY_DELAYS_MS[failures] ?? LAST_RETRY_DELAY_MS);
        }
    }

    private countStalled(change: number): void {
        this.stalledReads += change;
        const stalled = this.hasShownContent ? 'waiting' : 'unavailable';
        if (!this.life.signal.aborted) this.ends.onStatus(this.stalledReads > 0 ? stalled : 'reading');
    }

    private async pause(milliseconds: number): Promise<void> {
        if (!this.life.signal.aborted) await new Promise((resolve) => setTimeout(resolve, milliseconds));
        if (this.life.signal.aborted) throw new Error('The viewer has closed');
    }

    private async read(resource: Resource): Promise<string> {
        const { manual, localFile } = this.ends;
        const { signal } = this.life;
        if (resource.kind === 'bundle') return readViewerAsset(resource.name);
        if (resource.kind === 'image') {
            return base64Of(await fetchPageImage(manual, resource.page, resource.size, signal));
        }
        if (resource.kind === 'scan') {
            return JSON.stringify(
                (await localFile()?.scan(resource.page)) ?? (await fetchScan(manual, resource.page, signal))
            );
        }

        const { begin, end } = resource;
        if (begin >= end || end > manual.sizeBytes) throw new Error('The range is outside the file');
        const bytes = await (localFile()?.readRange(begin, end) ?? fetchRange(manual, begin, end, signal));
        if (bytes.length !== end - begin) throw new Error('The file on the device has been cut short');
        return base64Of(bytes);
    }
}
