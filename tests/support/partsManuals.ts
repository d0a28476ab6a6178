// Parts manuals in the layouts that makers use, with the true place of every callout.
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import sharp from 'sharp';
import type supertest from 'supertest';

import type { Diagram, ManualDiagrams } from '../../contract/diagrams.contract';
import { renderPdfPage } from '../../src/services/manuals/pdfEngine';
import { makePdf, type TestPage } from './pdfs';

export const A4 = { width: 595.28, height: 841.89 };
/** The time that reading takes grows with a page's area. */
export const SMALL: TestPage['size'] = [440, 440];
export const PART_NAMES = (
    'Door gasket,Drain pump,Heating element,Fan motor,Hinge pin,Safety thermostat,' +
    'Spray arm,Water valve,Control knob,Level probe,Shaft seal,Air filter'
).split(',');

type Draw = NonNullable<TestPage['draw']>;

export interface Figure {
    labels: string[];
    style?: 'balloon' | 'bare' | 'shelf' | 'disc';
    font?: string;
    centre?: [x: number, y: number];
    radius?: number;
    pageSize?: TestPage['size'];
}

export const countTo = (last: number, first = 1) =>
    Array.from({ length: last - first + 1 }, (_, index) => String(first + index));

/** Rows of item, number and description. */
export const rowsFor = (labels: string[], series = 'NV-41') =>
    labels.map((label, index) => [label, `${series}${index + 10}`, PART_NAMES[index % PART_NAMES.length]]);

export function calloutsOf({ labels, centre = [298, 270], radius = 150 }: Figure) {
    return labels.map((label, index) => {
        const angle = 0.3 + (index * 2 * Math.PI) / labels.length;
        const at = (far: number) => [centre[0] + far * Math.cos(angle), centre[1] + far * Math.sin(angle)] as const;
        return { label, at, x: at(radius)[0], y: at(radius)[1] };
    });
}

/** Parts around a hub, each with a leader to its callout. Its washers and slots are the size of digits. */
export function figure(options: Figure): Draw {
    const { style = 'balloon', font = 'Helvetica', centre = [298, 270], radius = 150 } = options;
    return (pdf) => {
        pdf.lineWidth(0.6)
            .circle(...centre, radius * 0.25)
            .stroke('black');
        for (const { label, at, x, y } of calloutsOf(options)) {
            const [partX, partY] = at(radius * 0.5);
            pdf.rect(partX - 11, partY - 11, 22, 22)
                .ellipse(partX - 4, partY, 2.2, 3.6)
                .stroke('black');
            pdf.moveTo(...at(radius * 0.5 + 14));
            const side = Math.sign(x - centre[0]);
            if (style === 'shelf')
                pdf.lineTo(x - side * 14, y + 7)
                    .lineTo(x + side * 9, y + 7)
                    .stroke();
            else pdf.lineTo(...at(radius - 11)).stroke();
            if (style === 'balloon') pdf.circle(x, y, 11).stroke();
            if (style === 'disc') pdf.circle(x, y, 11).fill('black');
            pdf.font(font, 10).fillColor(style === 'disc' ? 'white' : 'black');
            pdf.text(label, x - pdf.widthOfString(label) / 2, y - 3.6, { lineBreak: false }).fillColor('black');
        }
    };
}

export function print(text: string, x: number, y: number, size = 10): Draw {
    return (pdf) => void pdf.font('Helvetica', size).text(text, x, y, { lineBreak: false });
}

export function table(
    rows: string[][],
    { top = 480, columns = [72, 120, 220], headings = ['Item', 'Part no.', 'Description'], isRuled = false } = {}
): Draw {
    return (pdf) =>
        [headings, ...rows].forEach((cells, row) => {
            const y = top + row * 18;
            cells.forEach((cell, column) => {
                const [left, right = left + 150] = columns.slice(column);
                print(cell, left, y)(pdf);
                if (isRuled) pdf.rect(left - 5, y - 5, right - left, 18).stroke('black');
            });
        });
}

export function page(heading: string, ...parts: Draw[]): TestPage {
    return { draw: (pdf) => [print(heading, 72, 60, 16), ...parts].forEach((draw) => draw(pdf)) };
}

export function smallPage(heading: string, ...parts: Draw[]): TestPage {
    return { ...page(heading, ...parts), size: SMALL };
}

/** The page as a scanner would see it, turned clockwise by some degrees. */
async function photographOf(printed: TestPage, width: number, degrees: number) {
    const folder = await mkdtemp(path.join(tmpdir(), 'spares-scan-'));
    try {
        await writeFile(path.join(folder, 'page.pdf'), await makePdf([printed]));
        const picture = sharp(await renderPdfPage(path.join(folder, 'page.pdf'), 1, width));
        return await picture.rotate(degrees, { background: 'white' }).greyscale().jpeg({ quality: 70 }).toBuffer();
    } finally {
        await rm(folder, { recursive: true });
    }
}

/** The same drawing or text, as a picture that fills the page. */
export async function asPicture(printed: TestPage, degrees = 0): Promise<Draw> {
    const fit = printed.size ?? [A4.width, A4.height];
    const picture = await photographOf(printed, Math.round((1800 * fit[0]) / A4.width), degrees);
    return (pdf) => void pdf.image(picture, 0, 0, { fit });
}

/** A manual's diagrams, once the server has read it. */
export async function diagramsWhenRead(guest: ReturnType<typeof supertest>, id: string): Promise<ManualDiagrams> {
    for (;;) {
        const { body } = await guest.get(`/manuals/${id}/diagrams`).expect(200);
        if (!body.pending) return body;
        // Asking more often would take the processor from the reading, which has a low priority.
        await sleep(200);
    }
}

/** The labels whose callout has a mark of that label on it, and those that are marked anywhere else. */
export function judgeMarks({ rows }: Diagram, drawn: Figure) {
    const [across, down] = drawn.pageSize ?? [A4.width, A4.height];
    const judged = { right: new Set<string>(), wrong: new Set<string>() };
    for (const { label, marks } of rows) {
        for (const { x, y, width, height } of marks) {
            const isOn = (place: number, from: number, size: number) => place > from && place < from + size;
            const isRight = calloutsOf(drawn).some(
                (each) => each.label === label && isOn(each.x / across, x, width) && isOn(each.y / down, y, height)
            );
            judged[isRight ? 'right' : 'wrong'].add(label);
        }
    }
    return { right: [...judged.right], wrong: [...judged.wrong] };
}
