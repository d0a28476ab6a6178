// Apart from the schemas, so that the viewer's page does not have to load zod.
import type { Scan } from './diagrams.contract';
import type { TextRun } from './pageText';

/** Recognised words are placed as if their page were this wide. */
export const SCAN_WIDTH = 1000;

/** A scan's words as the runs of text that a PDF would have. They come before any text that the page does have. */
export function runsOfScan({ lines }: Pick<Scan, 'lines'>): TextRun[] {
    return lines.flatMap((line) =>
        line.map(([text], index) =>
            index < line.length - 1 ? { str: `${text} `, hasEOL: false } : { str: text, hasEOL: true }
        )
    );
}
