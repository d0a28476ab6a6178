// Tesseract often skips or misreads a cell that holds only a few digits. A row that lost its item would join the item
// above it, and a wrong digit names another part, so the doubtful cells of a parts table are read again, alone.
import {
    centreOf,
    grown,
    heightOf,
    holds,
    nearestQuarter,
    scaled,
    turned,
    turnedRect,
    widthOf
} from '../recognition/geometry';
import { type PagePicture, shapesOf } from '../recognition/ink';
import { CAPITAL_HEIGHT, phrasesOf, type Print, rectOfWord, type Word } from '../recognition/words';
import { alignedColumns, cellsOf } from './columns';
import { readAlone, rowsAlong, SURE } from './shortPrint';
import { isPartNumber } from './vocabulary';

/** Stands for print that neither model could read, which keeps its row apart from the one above. */
const UNREADABLE = '•';
const MIN_ROWS = 3;
const MAX_LETTERS = 14;
const MAX_READS = 150;
const DOUBTFUL_BELOW = 0.95;
const ONE_AS_LETTER = /^[lI](?=[\da-h]$)|^l$/;
const MAX_LABEL_LETTERS = 3;

/** Only a whole cell is read again: a number whose letters are all in the row, or something as short as a label. */
function isDoubtful({ text, confidence = 0 }: Word, letters: number, cells: Print[]): boolean {
    if (!cells.some((cell) => cell.text === text)) return false;
    if (isPartNumber(text)) return confidence < DOUBTFUL_BELOW && letters === text.length;
    const isShort = letters <= MAX_LABEL_LETTERS && text.length <= MAX_LABEL_LETTERS + 1;
    return isShort && (confidence < DOUBTFUL_BELOW || letters !== text.length || ONE_AS_LETTER.test(text));
}

/** A scan's lines, with the cells that are missing from its parts tables. */
export async function withMissedCells(lines: Word[][], picture: PagePicture): Promise<Word[][]> {
    const angle = lines[0]?.[0]?.angle ?? 0;
    const cells = phrasesOf(lines.flat(), angle).flatMap(cellsOf);
    const numbers = alignedColumns(cells.filter(({ text }) => isPartNumber(text)))
        .filter((column) => column.cells.length >= MIN_ROWS)
        .map((column) => ({ ...column, ...grown(column, Infinity, 3 * column.size) }));
    if (numbers.length === 0) return lines;

    const placed = lines.flat().map((word) => ({ word, rect: grown(rectOfWord(word), word.size / 5) }));
    const missed: Word[][] = [];
    const quarters = nearestQuarter(angle);
    let reads = 0;
    for (const row of rowsAlong(shapesOf(picture, 'dark'), picture, quarters)) {
        const place = scaled(row, 1 / picture.pixelsPerPoint);
        const level = turnedRect(place, -angle);
        const size = numbers.find((column) => holds(column, centreOf(level)))?.size;
        if (!size || row.letters > MAX_LETTERS || Math.abs(heightOf(level) / size / CAPITAL_HEIGHT - 1.1) > 0.35)
            continue;
        const known = placed.find(({ rect }) => holds(rect, centreOf(place)) || holds(place, centreOf(rect)))?.word;
        if (known && !isDoubtful(known, row.letters, cells)) continue;
        if (++reads > MAX_READS) break;

        const reading = await readAlone(picture, { ...row, shade: 'dark', angle: quarters });
        const text = reading.confidence < SURE ? UNREADABLE : reading.text.replace(ONE_AS_LETTER, '1');
        const start = turned({ x: level.left, y: level.top + size * CAPITAL_HEIGHT }, angle);
        const word = { ...start, text, width: widthOf(level), size, angle };
        if (!known) missed.push([word]);
        else if (reading.confidence >= Math.max(SURE, known.confidence ?? 0)) Object.assign(known, word);
    }
    return [...lines, ...missed];
}
