import type { PDFPageProxy } from 'pdfjs-dist';

import { findInText } from '@contract/pageText';
import { linkedNumbersIn } from '@contract/printedNumbers';

import type { Box, Point } from './layout';
import type { Destination } from './manualFile';
import { placeOnPage } from './painting';
import type { PageText } from './textLayer';

const MAX_MATCHES_MARKED = 300;

/** Print is far smaller than a fingertip, so a tap this near a mark presses it. */
const TAP_REACH = 22;

export type Target = { key: string } | { url: string } | { destination: Destination };

interface LinkAnnotation {
    subtype: string;
    rect: number[];
    url?: string;
    dest?: Destination;
}

const targets = new WeakMap<Element, Target>();

function markAt(box: Box, tag: 'mark' | 'button', className: string): HTMLElement {
    const mark = Object.assign(document.createElement(tag), { className });
    placeOnPage(mark, box);
    return mark;
}

function buttonAt(box: Box, className: string, label: string, target: Target): HTMLElement {
    const button = markAt(box, 'button', className);
    button.setAttribute('aria-label', label);
    targets.set(button, target);
    return button;
}

export function partMarks(pageText: PageText, page: number, keys: Set<string>): HTMLElement[] {
    if (keys.size === 0) return [];
    return linkedNumbersIn(pageText.text, page, keys).flatMap(({ key, start, end }) =>
        pageText.boxesOf({ start, end }).map((box) => buttonAt(box, 'part', pageText.text.slice(start, end), { key }))
    );
}

export function matchMarks(pageText: PageText, query: string, currentIndex?: number): HTMLElement[] {
    return findInText(pageText.text, query).flatMap((span, index) => {
        const isCurrent = index === currentIndex;
        if (index >= MAX_MATCHES_MARKED && !isCurrent) return [];
        return pageText.boxesOf(span).map((box) => markAt(box, 'mark', isCurrent ? 'current' : ''));
    });
}

/** Only links to a page or an address are kept. Scripts, forms and launch actions are left out. */
export async function linkMarks(page: PDFPageProxy, pageLabel: string): Promise<HTMLElement[]> {
    const viewport = page.getViewport({ scale: 1 });
    const annotations = (await page.getAnnotations()) as LinkAnnotation[];
    return annotations.flatMap(({ subtype, rect, url, dest }) => {
        if (subtype !== 'Link' || !(url || dest)) return [];
        const [x1 = 0, y1 = 0, x2 = 0, y2 = 0] = viewport.convertToViewportRectangle(rect) as number[];
        const box = {
            x: Math.min(x1, x2) / viewport.width,
            y: Math.min(y1, y2) / viewport.height,
            width: Math.abs(x2 - x1) / viewport.width,
            height: Math.abs(y2 - y1) / viewport.height
        };
        return [buttonAt(box, 'link', url ?? pageLabel, url ? { url } : { destination: dest ?? null })];
    });
}

export function targetOf(element: Element): Target | undefined {
    return targets.get(element);
}

export function targetNear({ x, y }: Point): Target | undefined {
    let nearest: { button: Element; distance: number } | undefined;
    for (const button of document.querySelectorAll('button')) {
        const { left, right, top, bottom } = button.getBoundingClientRect();
        const distance = Math.hypot(Math.max(left - x, 0, x - right), Math.max(top - y, 0, y - bottom));
        if (distance < (nearest?.distance ?? TAP_REACH)) nearest = { button, distance };
    }
    nearest?.button.animate({ background: ['rgb(0 0 0 / 0.35)', 'transparent'] }, 350);
    return nearest && targets.get(nearest.button);
}
