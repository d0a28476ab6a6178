export const MAX_ZOOM = 8;

const GAP = 8;
const MAX_FITTED_WIDTH = 960;
const A4_ASPECT = Math.SQRT2;

export interface Point {
    x: number;
    y: number;
}

export interface Box extends Point {
    width: number;
    height: number;
}

/** A point as shares of one page's width and height, which stays put through any change of layout. */
export interface Spot extends Point {
    page: number;
}

export function clamp(value: number, least: number, most: number): number {
    return Math.min(Math.max(value, least), most);
}

/** Where the pages lie in one column, each as wide as the others. A page not seen yet is shaped like the first seen. */
export class Layout {
    zoom = 1;
    viewWidth = 0;
    viewHeight = 0;
    private readonly aspects = new Map<number, number>();
    private usualAspect = A4_ASPECT;

    constructor(readonly pages: number) {}

    get fittedWidth(): number {
        return clamp(this.viewWidth - 2 * GAP, 1, MAX_FITTED_WIDTH);
    }

    get width(): number {
        return Math.max(this.viewWidth, this.fittedWidth * this.zoom + 2 * GAP);
    }

    /** With room for every page to reach the top of the view, or the last few short ones could never be current. */
    get height(): number {
        return Math.max(this.topOf(this.pages + 1), this.scrollTopOf(this.pages) + this.viewHeight);
    }

    /** Says whether anything moved. */
    learnAspect(page: number, aspect: number): boolean {
        const before = this.aspectOf(page);
        if (Math.abs(aspect / before - 1) < 0.001 && this.aspects.size > 0) return false;
        if (this.aspects.size === 0) this.usualAspect = aspect;
        this.aspects.set(page, aspect);
        return true;
    }

    boxOf(page: number): Box {
        const width = this.fittedWidth * this.zoom;
        return { x: (this.width - width) / 2, y: this.topOf(page), width, height: width * this.aspectOf(page) };
    }

    /** The scroll position that puts a page at the top of the view. */
    scrollTopOf(page: number): number {
        return this.topOf(page) - GAP;
    }

    pageAt(y: number): number {
        let [first, last] = [1, this.pages];
        while (first < last) {
            const middle = Math.ceil((first + last) / 2);
            if (this.topOf(middle) - GAP * this.zoom <= y + 1) first = middle;
            else last = middle - 1;
        }
        return first;
    }

    spotAt({ x, y }: Point): Spot {
        const page = this.pageAt(y);
        const box = this.boxOf(page);
        return { page, x: (x - box.x) / box.width, y: (y - box.y) / box.height };
    }

    pointOf({ page, x, y }: Spot): Point {
        const box = this.boxOf(page);
        return { x: box.x + x * box.width, y: box.y + y * box.height };
    }

    private aspectOf(page: number): number {
        return this.aspects.get(page) ?? this.usualAspect;
    }

    private topOf(page: number): number {
        let aspectsAbove = (page - 1) * this.usualAspect;
        for (const [known, aspect] of this.aspects) if (known < page) aspectsAbove += aspect - this.usualAspect;
        return GAP + (aspectsAbove * this.fittedWidth + (page - 1) * GAP) * this.zoom;
    }
}
