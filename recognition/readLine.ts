import { type Box, type Model, type Pixels, planesOf, withFullContrast } from './pixels';

const LINE_HEIGHT = 48;
/** The model names one character, or none, for each step of this many pixels. */
const STEP_WIDTH = 8;
const MAX_LINE_WIDTH = 1280;

export interface LineReading {
    text: string;
    /** The mean likelihood of its characters, from 0 to 1. */
    confidence: number;
}

/** `stretch` scales the line's width. A narrower line is read sooner. */
export type LineReader = (picture: Pixels, box: Box, stretch?: number) => Promise<LineReading>;

/**
 * `alphabet` is the model's own list of characters, one a line. Only those that match `wanted` are ever read, which
 * stops a dash or a smudge being taken for one of its thousands of Chinese characters.
 */
export function lineReader(model: Model, alphabet: string, wanted: RegExp): LineReader {
    // The model's first class is "no character", and its last is the space.
    const characters = ['', ...alphabet.replace(/\n$/, '').split('\n'), ' '].map((one) => one.normalize('NFKC'));
    const classes = characters.flatMap((character, index) => (wanted.test(character) ? [index] : []));

    return async (picture, box, stretch = 1) => {
        const natural = Math.min(MAX_LINE_WIDTH, (stretch * LINE_HEIGHT * box.width) / box.height);
        const width = Math.max(2, Math.round(natural / STEP_WIDTH)) * STEP_WIDTH;
        const likelihoods = await model(withFullContrast(planesOf(picture, box, width, LINE_HEIGHT)));
        let [text, sum, count, previous] = ['', 0, 0, 0];
        for (let step = 0; step < likelihoods.length; step += characters.length) {
            const likelihoodOf = (index: number): number => likelihoods[step + index] ?? 0;
            const best = classes.reduce((one, other) => (likelihoodOf(other) > likelihoodOf(one) ? other : one), 0);
            // A character that spans several steps is named in each of them.
            if (best !== 0 && best !== previous) {
                text += characters[best];
                sum += likelihoodOf(best);
                count++;
            }
            previous = best;
        }
        return { text: text.trim(), confidence: sum / (count || 1) };
    };
}
