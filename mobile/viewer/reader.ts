import type { LitParts, ManualToOpen, MatchPlace, PageCallout } from '@contract/viewerMessages';

import { tellApp } from './app';
import { type Box, clamp, Layout, MAX_ZOOM, type Point } from './layout';
import { ManualFile } from './manualFile';
import { Sheet, type SheetContext } from './sheet';

/** Pages are held this far above and below the view, as a share of its height. */
const LOOK_AROUND = 0.6;

/** The page that crosses this share of the view's height is the one being read. */
const READING_LINE = 0.35;

/** The share of the view's height that is sure to be seen: above the keyboard for a match, and above its bar for a part. */
const CLEAR_SHARE = { mark: 0.5, button: 0.7 };

const TOP_LEFT: Point = { x: 0, y: 0 };

type Pair = [number, number];

function visibleShare(box: Box, view: Box): Box | null {
    const [left, right] = [view.x, view.x + view.width].map((x) => clamp((x - box.x) / box.width, 0, 1)) as Pair;
    const [top, bottom] = [view.y, view.y + view.height].map((y) => clamp((y - box.y) / box.height, 0, 1)) as Pair;
    return right > left && bottom > top ? { x: left, y: top, width: right - left, height: bottom - top } : null;
}

/** The scrolling column of pages. Only those near the view exist. */
export class Reader {
    readonly scroller = Object.assign(document.createElement('main'), { tabIndex: 0 });
    readonly column = document.createElement('div');
    readonly file: ManualFile;
    private readonly layout: Layout;
    private readonly sheets = new Map<number, Sheet>();
    private readonly context: SheetContext;
    /** The page jumped to counts as current until the reader scrolls. */
    private pinned?: { page: number; scrollTop: number; isAtTop: boolean };
    /** Kept from before a resize, which may itself move the scroll position. */
    private scrolledTo = TOP_LEFT;
    private reportedPage = 0;
    /** The mark to scroll to when it appears: the current match, or a lit part. */
    private awaited?: 'mark' | 'button';

    constructor(manual: ManualToOpen) {
        this.layout = new Layout(manual.pages);
        this.file = new ManualFile(manual.sizeBytes, () => this.sheets.forEach((sheet) => sheet.restart()));
        this.context = {
            manual,
            file: this.file,
            marking: {
                partKeys: new Set(),
                callouts: [],
                scannedPages: new Set(),
                lit: null,
                query: '',
                current: null,
                onShown: (page, mark) => this.reveal(page, mark)
            },
            onAspect: (page, aspect) => this.rearrange(() => this.layout.learnAspect(page, aspect))
        };
        this.scroller.append(this.column);
        document.body.append(this.scroller);
        this.pinned = { page: clamp(manual.page, 1, manual.pages), scrollTop: 0, isAtTop: true };
        this.fitToView();
        this.scroller.addEventListener('scroll', () => this.refresh(), { passive: true });
        new ResizeObserver(() => this.fitToView()).observe(this.scroller);
    }

    get zoom(): number {
        return this.layout.zoom;
    }

    goTo(wanted: number): void {
        const page = clamp(wanted, 1, this.layout.pages);
        this.scroller.scrollTop = this.layout.scrollTopOf(page);
        this.pinned = { page, scrollTop: this.scroller.scrollTop, isAtTop: true };
        this.refresh();
    }

    /** Brings what is at `from` in the view to `to`, at the new zoom. */
    zoomTo(zoom: number, from: Point, to: Point = from): void {
        this.pinned = undefined;
        this.rearrange(() => Boolean((this.layout.zoom = clamp(zoom, 1, MAX_ZOOM))), from, to);
    }

    markParts(keys: string[]): void {
        this.context.marking.partKeys = new Set(keys);
        this.sheets.forEach((sheet) => sheet.marks.markParts());
    }

    markRecognised(callouts: PageCallout[], scannedPages: number[]): void {
        Object.assign(this.context.marking, { callouts, scannedPages: new Set(scannedPages) });
        this.sheets.forEach((sheet) => sheet.marks.markParts());
        // The sheets that are scans fetch their words.
        if (scannedPages.length > 0) this.refresh();
    }

    light(lit: LitParts | null): void {
        this.context.marking.lit = lit;
        if (lit) this.awaited = 'button';
        if (lit && lit.page !== this.reportedPage) this.goTo(lit.page);
        this.sheets.forEach((sheet) => sheet.marks.markParts());
    }

    find(query: string, current: MatchPlace | null): void {
        Object.assign(this.context.marking, { query, current });
        if (current) this.awaited = 'mark';
        if (current && current.page !== this.reportedPage) this.goTo(current.page);
        this.sheets.forEach((sheet) => sheet.marks.markMatches());
    }

    private reveal(page: number, mark: Element): void {
        if (mark.localName !== this.awaited) return;
        const clearShare = CLEAR_SHARE[this.awaited];
        this.awaited = undefined;
        const { left, right, top, bottom } = mark.getBoundingClientRect();
        const { clientWidth, clientHeight } = this.scroller;
        if (left < 0 || right > clientWidth) this.scroller.scrollLeft += (left + right - clientWidth) / 2;
        if (top < 0 || bottom > clientHeight * clearShare) this.scroller.scrollTop += top - clientHeight * READING_LINE;
        this.pinned = { page, scrollTop: this.scroller.scrollTop, isAtTop: false };
        this.refresh();
    }

    private fitToView(): void {
        // A screen that another has covered has no size for a while.
        if (this.scroller.clientWidth === 0) return;
        this.layout.viewHeight = this.scroller.clientHeight;
        const change = (): boolean => Boolean((this.layout.viewWidth = this.scroller.clientWidth));
        this.rearrange(change, TOP_LEFT, TOP_LEFT, this.scrolledTo);
    }

    /** Changes the layout without moving what the reader is looking at. */
    private rearrange(change: () => boolean, from = TOP_LEFT, to = from, scroll = this.scrollPosition()): void {
        const { layout, scroller, pinned } = this;
        const spot = layout.spotAt({ x: scroll.x + from.x, y: scroll.y + from.y });
        if (!change()) return;
        Object.assign(this.column.style, { width: `${layout.width}px`, height: `${layout.height}px` });
        const point = layout.pointOf(spot);
        const isPinned = pinned?.scrollTop === scroll.y;
        const top = isPinned && pinned.isAtTop ? layout.scrollTopOf(pinned.page) : point.y - to.y;
        // Setting the position stops a fling on iOS, so it is left alone when it has not moved.
        if (Math.hypot(point.x - to.x - scroller.scrollLeft, top - scroller.scrollTop) >= 1) {
            scroller.scrollTo(point.x - to.x, top);
        }
        if (isPinned) pinned.scrollTop = scroller.scrollTop;
        this.refresh();
    }

    private scrollPosition(): Point {
        return { x: this.scroller.scrollLeft, y: this.scroller.scrollTop };
    }

    private refresh(): void {
        const { layout, sheets, scroller } = this;
        if (scroller.clientWidth !== layout.viewWidth || layout.viewWidth === 0) return;
        this.scrolledTo = this.scrollPosition();
        const view = { ...this.scrolledTo, width: scroller.clientWidth, height: scroller.clientHeight };
        const first = layout.pageAt(view.y - view.height * LOOK_AROUND);
        const last = layout.pageAt(view.y + view.height * (1 + LOOK_AROUND));
        for (const [page, sheet] of sheets) {
            if (page >= first && page <= last) continue;
            sheet.discard();
            sheets.delete(page);
        }
        for (let page = first; page <= last; page++) {
            const box = layout.boxOf(page);
            const sheet = sheets.get(page) ?? this.addSheet(page);
            sheet.show({ box, fittedWidth: layout.fittedWidth, visible: visibleShare(box, view) });
        }
        this.report(this.currentPage(view));
    }

    private addSheet(page: number): Sheet {
        const sheet = new Sheet(page, this.context);
        // In page order, for screen readers.
        const next = Math.min(...[...this.sheets.keys()].filter((held) => held > page));
        this.column.insertBefore(sheet.element, this.sheets.get(next)?.element ?? null);
        this.sheets.set(page, sheet);
        return sheet;
    }

    private currentPage({ y, height }: Box): number {
        if (this.pinned?.scrollTop === y) return this.pinned.page;
        this.pinned = undefined;
        // A short page at the top of the view may end above the reading line.
        const topmost = this.layout.boxOf(this.layout.pageAt(y));
        return this.layout.pageAt(y + Math.min(height * READING_LINE, topmost.height / 2));
    }

    private report(page: number): void {
        if (page === this.reportedPage) return;
        this.reportedPage = page;
        tellApp({ type: 'position', page });
    }
}
