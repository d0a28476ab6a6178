// Cuts a few characters out of a page's picture and reads them alone.
import type { Pixels } from '../../../recognition/pixels';
import type { LineReading } from '../../../recognition/readLine';
import { readShortPrint } from '../recognition/engines';
import { grown, type Rect, rectAround } from '../recognition/geometry';
import { lettersAmong, type PagePicture, rowsOf, type Shape, transposed } from '../recognition/ink';
import { type Lettering, sizeOf } from './surroundings';

/** Print that is cut out cleanly reads with more confidence than this, and bits of a drawing with less. */
export const SURE = 0.85;

const MAX_LETTER_GAP = 0.6;
const LOOK_ALIKES: Record<string, string> = { l: '1', I: '1', i: '1', O: '0', o: '0' };

export function asDigits(text: string): string {
    return text.replace(/./g, (letter) => LOOK_ALIKES[letter] ?? letter);
}

/** The rows of letter-like shapes that run at `angle`, which is a number of quarter turns. */
export function rowsAlong(shapes: Shape[], picture: PagePicture, angle: number): (Rect & { letters: number })[] {
    const level = Math.abs(Math.cos(angle)) > 0.5 ? <Item>(item: Item): Item => item : transposed;
    const rows = rowsOf(lettersAmong(shapes.map(level), picture), MAX_LETTER_GAP);
    return rows.map((row) => ({ ...rectAround([level(row)]), letters: row.shapes.length }));
}

/** The print alone, dark on white, with none of the lines around it. */
function cutOut(picture: PagePicture, print: Lettering): Pixels {
    const { left, top, ...rest } = grown(print, 2);
    const [width, height] = [rest.right - left, rest.bottom - top];
    const data = new Uint8ClampedArray(width * height).fill(255);
    for (let y = 1; y < height - 1; y++) {
        for (let x = 1; x < width - 1; x++) {
            const grey = picture.data[(top + y) * picture.width + left + x] ?? 255;
            data[y * width + x] = print.shade === 'dark' ? (grey * 200) / picture.threshold : 1.3 * (255 - grey);
        }
    }
    return { data, width, height };
}

export function readAlone(picture: PagePicture, print: Lettering): Promise<LineReading> {
    const [piece, { length, height }] = [cutOut(picture, print), sizeOf(print)];
    const box = { x: piece.width / 2, y: piece.height / 2, width: length + height * 0.7, height: height * 1.5 };
    return readShortPrint(piece, { ...box, angle: print.angle });
}
