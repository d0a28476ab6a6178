import type { PDFPageProxy } from 'pdfjs-dist';

import { findInText } from '@contract/pageText';
import { linkedNumbersIn } from '@contract/printedNumbers';
import type { PageCallout } from '@contract/viewerMessages';

import type { Box, Point } from './layout';
import type { Destination } from './manualFile';
import { placeOnPage } from './painting';
import type { PageText } from './textLayer';

const MAX_MATCHES_MARKED = 300;

/** Print is far smaller than a fingertip, so a tap this near a mark presses it. */
const TAP_REACH = 22;

/** A callout that is hardly further from a tap than the nearest may be the one that was meant. */
const TAP_DOUBT = 9;

export type Target = { keys: string[] } | { url: string } | { destination: Destination };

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
        pageText
            .boxesOf({ start, end })
            .map((box) => buttonAt(box, 'part', pageText.text.slice(start, end), { keys: [key] }))
    );
}

export function calloutMarks(callouts: PageCallout[]): HTMLElement[] {
    return callouts.flatMap(({ key, name, marks }) =>
        marks.map((box) => buttonAt(box, 'callout', name, { keys: [key] }))
    );
}

function keysOf(mark: Element): string[] {
    const target = targets.get(mark);
    return target && 'keys' in target ? target.keys : [];
}

/** Gives the first that it lit. */
export function light(marks: HTMLElement[], keys: string[]): HTMLElement | undefined {
    const lit = marks.filter((mark) => keysOf(mark).some((key) => keys.includes(key)));
    for (const mark of lit) mark.setAttribute('aria-current', 'true');
    return lit[0];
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
    const inReach = Array.from(document.querySelectorAll('button'), (button) => {
        const { left, right, top, bottom } = button.getBoundingClientRect();
        return { button, distance: Math.hypot(Math.max(left - x, 0, x - right), Math.max(top - y, 0, y - bottom)) };
    }).filter(({ distance }) => distance < TAP_REACH);
    const [nearest, ...others] = inReach.sort((one, other) => one.distance - other.distance);
    if (!nearest) return undefined;
    nearest.button.animate({ background: ['rgb(0 0 0 / 0.35)', 'transparent'] }, 350);
    if (!nearest.button.matches('.callout')) return targets.get(nearest.button);
    const rivals = others.filter(
        ({ button, distance }) => button.matches('.callout') && distance < nearest.distance + TAP_DOUBT
    );
    return { keys: [nearest, ...rivals].flatMap(({ button }) => keysOf(button)) };
}
