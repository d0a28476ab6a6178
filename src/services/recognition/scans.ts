// Recognises the words on a page that is only a picture, whichever way up it was scanned.
import maxBy from 'lodash/maxBy';
import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';
import sharp from 'sharp';
import { type Line, PSM } from 'tesseract.js';

import type { Pixels } from '../../../recognition/pixels';
import { readProse } from './engines';
import { heightOf, QUARTER_TURN, turned, turnedRect, widthOf } from './geometry';
import { lettersAmong, type PagePicture, type Row, rowsOf, shapesOf, transposed } from './ink';
import { median } from './statistics';
import { CAPITAL_HEIGHT, type Word } from './words';

const MAX_LETTER_GAP = 0.4;
const MIN_WORD_LETTERS = 4;
/** A page with fewer letters than this in word-like rows has nothing to read. */
const MIN_LETTERS = 6;
const SAMPLE_WORDS = 10;
/** Tesseract's own scale, from 0 to 100. Bits of a drawing read as lone words, so those must be surer. */
const MIN_CONFIDENCE = { alone: 70, inProse: 25 };
const SURELY_UPRIGHT = 80;

function letterCountOf(words: Row[]): number {
    return sumBy(words, ({ shapes }) => shapes.length);
}

async function turnedPixels({ data, width, height }: Pixels, quarters: number): Promise<Pixels> {
    if (quarters === 0) return { data, width, height };
    const turning = sharp(data, { raw: { width, height, channels: 1 } }).rotate(quarters * 90);
    const { data: pixels, info } = await turning.toColourspace('b-w').raw().toBuffer({ resolveWithObject: true });
    return { data: pixels, width: info.width, height: info.height };
}

/** Some of the page's words, copied end to end into one line that runs the way that they do. */
function sampleOf(picture: PagePicture, words: Row[], isSideways: boolean): Pixels {
    const chosen = sortBy(words, ({ shapes }) => Math.abs(shapes.length - 7)).slice(0, SAMPLE_WORDS);
    const margin = Math.max(...chosen.map(heightOf));
    const [length, thickness] = [sumBy(chosen, (word) => widthOf(word) + margin) + margin, 3 * margin];
    const data = new Uint8Array(length * thickness).fill(255);
    let start = margin;
    for (const word of chosen) {
        for (let down = 0; down < heightOf(word); down++) {
            for (let along = 0; along < widthOf(word); along++) {
                const [x, y, toX, toY] = [word.left + along, word.top + down, start + along, margin + down];
                const grey = picture.data[isSideways ? x * picture.width + y : y * picture.width + x] ?? 255;
                if (grey < picture.threshold) data[isSideways ? toX * thickness + toY : toY * length + toX] = 0;
            }
        }
        start += widthOf(word) + margin;
    }
    return isSideways ? { data, width: thickness, height: length } : { data, width: length, height: thickness };
}

/** How many quarter turns clockwise bring the print upright. Nothing when the page has no print. */
async function turnsToUpright(picture: PagePicture): Promise<number | undefined> {
    const shapes = shapesOf(picture, 'dark');
    const [level = [], sideways = []] = [shapes, shapes.map(transposed)].map((each) =>
        rowsOf(lettersAmong(each, picture), MAX_LETTER_GAP).filter((row) => row.shapes.length >= MIN_WORD_LETTERS)
    );
    const words = maxBy([level, sideways], letterCountOf) ?? [];
    if (letterCountOf(words) < MIN_LETTERS) return undefined;

    const quarters = Number(words === sideways);
    const sample = sampleOf(picture, words, words === sideways);
    const confidenceAt = async (turns: number): Promise<number> =>
        (await readProse(await turnedPixels(sample, turns), PSM.SINGLE_LINE)).confidence;
    const asItIs = await confidenceAt(quarters);
    return asItIs >= SURELY_UPRIGHT || asItIs >= (await confidenceAt(quarters + 2)) ? quarters : quarters + 2;
}

function wordsOfLine({ words, baseline: { x0, y0, x1, y1 } }: Line): Word[] {
    const slope = (y1 - y0) / (x1 - x0 || 1);
    const isProse = words.some(({ text, confidence }) => text.length > 3 && confidence >= MIN_CONFIDENCE.alone);
    const least = isProse ? MIN_CONFIDENCE.inProse : MIN_CONFIDENCE.alone;
    const sure = words.filter(({ text, confidence }) => /[\p{L}\d&+/-]/u.test(text) && confidence >= least);
    const baselineAt = (x: number): number => y0 + (x - x0) * slope;
    const size = median(sure.map(({ bbox }) => baselineAt(bbox.x0) - bbox.y0)) / CAPITAL_HEIGHT;
    return sure.map(({ text, confidence, bbox }) => ({
        text: text.trim(),
        confidence: confidence / 100,
        x: bbox.x0,
        y: baselineAt(bbox.x0),
        width: bbox.x1 - bbox.x0,
        size: Math.max(1, size),
        angle: Math.atan(slope)
    }));
}

/** The page's lines of words, in reading order. They all share the angle of the page's print. */
export async function recognise(picture: PagePicture): Promise<Word[][]> {
    const quarters = await turnsToUpright(picture);
    if (quarters === undefined) return [];
    const { blocks } = await readProse(await turnedPixels(picture, quarters), PSM.AUTO);
    const lines = (blocks ?? [])
        .flatMap(({ paragraphs }) => paragraphs.flatMap((paragraph) => paragraph.lines.map(wordsOfLine)))
        .filter((line) => line.length > 0);

    const turn = quarters * QUARTER_TURN;
    const corner = turnedRect({ left: 0, top: 0, right: picture.width, bottom: picture.height }, turn);
    const angle = median(lines.flat().map((word) => word.angle)) - turn;
    const scale = 1 / picture.pixelsPerPoint;
    return lines.map((line) =>
        line.map(({ x, y, width, size, ...word }) => ({
            ...word,
            ...turned({ x: (x + corner.left) * scale, y: (y + corner.top) * scale }, -turn),
            width: width * scale,
            size: size * scale,
            angle
        }))
    );
}
