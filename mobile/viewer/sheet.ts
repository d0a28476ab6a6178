import type { PDFPageProxy } from 'pdfjs-dist';

import type { ManualToOpen } from '@contract/viewerMessages';

import { askApp, bytesOf } from './app';
import { type Box, clamp } from './layout';
import type { ManualFile } from './manualFile';
import { type Marking, MarkLayers } from './markLayers';
import { discardCanvas, paint, paintPicture, WHOLE_PAGE } from './painting';
import { TEXT_LAYER_WIDTH } from './textLayer';

/** Pages that fly past in less time than this are never loaded. */
const SETTLE_MS = 60;

/** How far past the view the sharp region reaches, as a share of the view. */
const DETAIL_MARGIN = 0.2;

const LARGE_IMAGE_FROM_WIDTH = 600;

/** What every sheet shares. */
export interface SheetContext {
    manual: ManualToOpen;
    file: ManualFile;
    marking: Marking;
    onAspect(page: number, aspect: number): void;
}

export interface SheetView {
    box: Box;
    fittedWidth: number;
    /** In shares of the page; null while the page is only near the view. */
    visible: Box | null;
}

function widen({ x, y, width, height }: Box): Box {
    const [left, top] = [clamp(x - width * DETAIL_MARGIN, 0, 1), clamp(y - height * DETAIL_MARGIN, 0, 1)];
    const right = clamp(x + width * (1 + DETAIL_MARGIN), 0, 1);
    const bottom = clamp(y + height * (1 + DETAIL_MARGIN), 0, 1);
    return { x: left, y: top, width: right - left, height: bottom - top };
}

function covers(outer: Box, inner: Box): boolean {
    const slack = 1e-6;
    return (
        outer.x <= inner.x + slack &&
        outer.y <= inner.y + slack &&
        outer.x + outer.width + slack >= inner.x + inner.width &&
        outer.y + outer.height + slack >= inner.y + inner.height
    );
}

/**
 * One page near the view, in layers: the server's picture until the PDF's own is drawn; the whole page at its fitted
 * size; when zoomed, the part in view drawn again at full resolution; the text; and the marks.
 */
export class Sheet {
    readonly element = document.createElement('section');
    readonly marks: MarkLayers;
    private view?: SheetView;
    private image?: Promise<void>;
    private page?: PDFPageProxy;
    /** The fitted width that it was drawn for; 0 for the server's picture. */
    private whole?: { canvas: HTMLCanvasElement; width: number };
    private detail?: { canvas: HTMLCanvasElement; width: number; region: Box };
    private work = new AbortController();
    private isBusy = false;
    private timer?: number;

    constructor(
        readonly number: number,
        private readonly context: SheetContext
    ) {
        this.element.setAttribute('aria-label', `${context.manual.labels.page} ${number}`);
        this.element.dataset.note = String(number);
        this.marks = new MarkLayers(this.element, number, context.marking);
    }

    show(view: SheetView): void {
        const { x, y, width, height } = view.box;
        Object.assign(this.element.style, {
            left: `${x}px`,
            top: `${y}px`,
            width: `${width}px`,
            height: `${height}px`
        });
        this.element.style.setProperty('--text-scale', String(width / TEXT_LAYER_WIDTH));
        // A sheet's first drawing goes ahead while the reader scrolls. Sharpening waits for them to stop.
        const mayPostpone = this.timer === undefined || this.whole?.width === view.fittedWidth;
        this.view = view;
        if (mayPostpone) this.schedule();
    }

    /** Abandons work under way and takes it up again. What is drawn stays. */
    restart(): void {
        this.stop();
        this.page = undefined;
        this.work = new AbortController();
        this.schedule();
    }

    discard(): void {
        this.stop();
        this.page?.cleanup();
        discardCanvas(this.whole?.canvas);
        discardCanvas(this.detail?.canvas);
        this.element.remove();
    }

    private stop(): void {
        clearTimeout(this.timer);
        this.work.abort();
        this.isBusy = false;
    }

    private schedule(): void {
        clearTimeout(this.timer);
        this.timer = setTimeout(() => {
            this.timer = undefined;
            void this.update();
        }, SETTLE_MS);
    }

    private async update(): Promise<void> {
        const { signal } = this.work;
        const { view } = this;
        // On a weak link the pages in view must not share it with their neighbours.
        if (view?.visible && this.context.manual.streaming && !this.whole) this.image ??= this.showImage(view);
        if (!view || this.isBusy || (!view.visible && !this.context.file.isOpen)) return;
        this.isBusy = true;
        try {
            if (!this.context.file.isOpen) await this.image;
            await this.draw(view, signal);
        } catch {
            if (!signal.aborted) this.element.dataset.note = this.context.manual.labels.pageFailed;
        }
        if (signal.aborted) return;
        this.isBusy = false;
        if (this.view !== view) this.schedule();
    }

    private async showImage({ fittedWidth }: SheetView): Promise<void> {
        const size = fittedWidth > LARGE_IMAGE_FROM_WIDTH ? 'large' : 'small';
        const data = await askApp({ kind: 'image', page: this.number, size });
        const canvas = data && (await paintPicture(bytesOf(data)).catch(() => undefined));
        if (!canvas) return;
        if (this.whole || !this.element.isConnected) return discardCanvas(canvas);
        this.element.prepend(canvas);
        this.whole = { canvas, width: 0 };
        this.context.onAspect(this.number, canvas.height / canvas.width);
        this.marks.show();
    }

    private async draw({ box, fittedWidth, visible }: SheetView, signal: AbortSignal): Promise<void> {
        signal.throwIfAborted();
        const page = this.page ?? (await this.context.file.page(this.number));
        signal.throwIfAborted();
        this.page = page;

        if (this.whole?.width !== fittedWidth) {
            const size = page.getViewport({ scale: 1 });
            this.context.onAspect(this.number, size.height / size.width);
            const canvas = await paint(page, WHOLE_PAGE, fittedWidth, signal);
            discardCanvas(this.whole?.canvas);
            this.element.prepend(canvas);
            this.whole = { canvas, width: fittedWidth };
            this.marks.show();
        }

        if (!visible || box.width <= fittedWidth) {
            discardCanvas(this.detail?.canvas);
            this.detail = undefined;
        } else if (this.detail?.width !== box.width || !covers(this.detail.region, visible)) {
            const region = widen(visible);
            const canvas = await paint(page, region, box.width, signal);
            discardCanvas(this.detail?.canvas);
            this.whole.canvas.after(canvas);
            this.detail = { canvas, width: box.width, region };
        }

        await this.marks.readText(page, this.context.manual.labels.page, signal);
    }
}
