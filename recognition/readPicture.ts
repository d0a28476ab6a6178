import { findLines } from './findLines';
import { type Box, type Model, type Pixels, planesOf, wholeOf, withFullContrast } from './pixels';
import type { LineReader, LineReading } from './readLine';

export const PLATE_CHARACTERS = /^[ -~À-ÿ°]+$/;

/** Text is looked for in a copy of about this many pixels. */
const SEARCH_AREA = 400_000;
/** Lines thinner than this in that copy run into each other, so their region is searched again, closer. */
const MIN_LINE_PIXELS = 15;
const MIN_CLOSING_IN = 1.4;
const MAX_CLOSING_IN = 3;
const MARGIN_IN_LINES = 4;

const TURNER_WIDTH = 192;
const TURNER_HEIGHT = 48;
const VOTING_LINES = 12;
const DECISIVE_LEAD = 2.5;

const MIN_CONFIDENCE = 0.5;
const SURE_CONFIDENCE = 0.85;
const TRIAL_LINES = 4;

// Reading time goes by a line's length, counted in its own heights.
const PROSE_LENGTH = 16;
const USUAL_TOTAL_LENGTH = 90;
const MAX_TOTAL_LENGTH = 300;

export interface TextModels {
    finder: Model;
    /** Says whether a line is upside down. */
    turner: Model;
    readLine: LineReader;
}

export interface TextLine extends LineReading {
    box: Box;
}

const lengthOf = ({ width, height }: Box): number => width / height;
const turnedOver = (box: Box): Box => ({ ...box, angle: box.angle + Math.PI });

function regionAround(boxes: Box[], margin: number, picture: Pixels): Box {
    const ends = boxes.flatMap(({ x, y, width, angle }) =>
        [-width / 2, width / 2].map((along) => ({ x: x + along * Math.cos(angle), y: y + along * Math.sin(angle) }))
    );
    const [xs, ys] = [ends.map(({ x }) => x), ends.map(({ y }) => y)];
    const [left, right] = [Math.max(0, Math.min(...xs) - margin), Math.min(picture.width, Math.max(...xs) + margin)];
    const [top, bottom] = [Math.max(0, Math.min(...ys) - margin), Math.min(picture.height, Math.max(...ys) + margin)];
    return { x: (left + right) / 2, y: (top + bottom) / 2, width: right - left, height: bottom - top, angle: 0 };
}

async function findText(finder: Model, picture: Pixels): Promise<Box[]> {
    const scaleOf = ({ width, height }: Box): number => Math.sqrt((width * height) / SEARCH_AREA);
    const whole = wholeOf(picture);
    const scale = scaleOf(whole);
    const boxes = await findLines(finder, picture, whole, scale);
    const usualHeight = boxes.map(({ height }) => height).sort((a, b) => a - b)[boxes.length >> 1] ?? 0;
    if (usualHeight / scale >= MIN_LINE_PIXELS) return boxes;
    const region = boxes.length > 0 ? regionAround(boxes, usualHeight * MARGIN_IN_LINES, picture) : whole;
    const closer = Math.min(scale / MIN_CLOSING_IN, Math.max(scale / MAX_CLOSING_IN, scaleOf(region)));
    return findLines(finder, picture, region, closer);
}

/** The turner is often wrong about one line of capitals, so the longest lines vote. */
async function isUpsideDown(turner: Model, picture: Pixels, boxes: Box[]): Promise<boolean> {
    let vote = 0;
    for (const box of boxes.toSorted((a, b) => b.width - a.width).slice(0, VOTING_LINES)) {
        const middle = { ...box, width: (box.height * TURNER_WIDTH) / TURNER_HEIGHT };
        const planes = withFullContrast(planesOf(picture, middle, TURNER_WIDTH, TURNER_HEIGHT));
        const [upright = 0, turned = 0] = await turner(planes);
        vote += turned - upright;
        if (Math.abs(vote) > DECISIVE_LEAD) break;
    }
    return vote > 0;
}

/**
 * The lines of text in a photograph, whichever way up it was taken. Large print is read first and prose last. On a
 * crowded plate the reading stops early, once `isEnough` says so.
 */
export async function readPicture(
    { finder, turner, readLine }: TextModels,
    picture: Pixels,
    isEnough: (lines: TextLine[]) => boolean
): Promise<TextLine[]> {
    const found = await findText(finder, picture);
    const isProse = (box: Box): number => Number(lengthOf(box) > PROSE_LENGTH);
    found.sort((a, b) => isProse(a) - isProse(b) || b.height - a.height);

    async function trial(boxes: Box[]): Promise<{ lines: TextLine[]; rest: Box[]; confidence: number }> {
        const lines: TextLine[] = [];
        let [sum, length] = [0, 0];
        for (const box of boxes.slice(0, TRIAL_LINES)) {
            const { text, confidence } = await readLine(picture, box);
            if (confidence >= MIN_CONFIDENCE) lines.push({ text, confidence, box });
            sum += confidence * lengthOf(box);
            length += lengthOf(box);
        }
        return { lines, rest: boxes.slice(TRIAL_LINES), confidence: sum / length };
    }

    const voted = (await isUpsideDown(turner, picture, found)) ? found.map(turnedOver) : found;
    const first = await trial(voted);
    const second = first.confidence < SURE_CONFIDENCE ? await trial(voted.map(turnedOver)) : first;
    const { lines, rest } = second.confidence > first.confidence ? second : first;

    let total = 0;
    for (const box of rest) {
        total += lengthOf(box);
        if (total > MAX_TOTAL_LENGTH || (total > USUAL_TOTAL_LENGTH && isEnough(lines))) break;
        const { text, confidence } = await readLine(picture, box);
        if (confidence >= MIN_CONFIDENCE) lines.push({ text, confidence, box });
    }
    return lines;
}
