import type { TestPage } from './pdfs';

const WIDTH = 64;
const HEIGHT = 96;

/** The share of a scanned page that is black. */
export const SCAN_INK_SHARE = 0.25;

/** CCITT Group 4, as a fax machine or an old scanner codes it: a black bar half as wide and half as high as the page. */
function faxCodedBar() {
    const sameAsAbove = '1';
    const blankRows = sameAsAbove.repeat(HEIGHT / 4);
    // Horizontal mode: 16 white, then 32 black; the rest is as above.
    const firstBarRow = '001' + '101010' + '000001101010' + sameAsAbove;
    const barRows = sameAsAbove.repeat(3 * (HEIGHT / 2 - 1));
    // Pass mode skips the bar above.
    const firstRowBelow = '0001' + sameAsAbove;
    const bits = blankRows + firstBarRow + barRows + firstRowBelow + blankRows.slice(1);
    return Buffer.from(bits.match(/.{1,8}/g)!.map((byte) => parseInt(byte.padEnd(8, '0'), 2)));
}

function uint32(...values: number[]) {
    return Buffer.concat(values.map((value) => Buffer.from(value.toString(16).padStart(8, '0'), 'hex')));
}

function jbig2Segment(number: number, type: number, ...parts: Buffer[]) {
    const data = Buffer.concat(parts);
    return Buffer.concat([uint32(number), Buffer.from([type, 0, 1]), uint32(data.length), data]);
}

/** The same bar as JBIG2: a page, and one generic region that is fax-coded. */
function jbig2Bar() {
    return Buffer.concat([
        jbig2Segment(0, 48, uint32(WIDTH, HEIGHT, 0, 0), Buffer.from([0, 0, 0])),
        jbig2Segment(1, 38, uint32(WIDTH, HEIGHT, 0, 0), Buffer.from([0, 1]), faxCodedBar())
    ]);
}

/** A page that is one picture and no text. pdf.js draws it blank, without complaint, if its decoders are missing. */
export function scannedPage(coding: 'jbig2' | 'ccitt'): TestPage {
    return {
        draw(pdf) {
            const image = pdf.ref({
                Type: 'XObject',
                Subtype: 'Image',
                Width: WIDTH,
                Height: HEIGHT,
                BitsPerComponent: 1,
                ColorSpace: 'DeviceGray',
                ...(coding === 'jbig2'
                    ? { Filter: 'JBIG2Decode' }
                    : { Filter: 'CCITTFaxDecode', DecodeParms: { K: -1, Columns: WIDTH, Rows: HEIGHT } })
            });
            image.end(coding === 'jbig2' ? jbig2Bar() : faxCodedBar());
            const { width, height, xobjects } = pdf.page;
            xobjects.Scan = image;
            pdf.save().transform(width, 0, 0, -height, 0, height).addContent('/Scan Do').restore();
        }
    };
}
