import { buffer } from 'node:stream/consumers';

import PDFDocument from 'pdfkit';

export interface TestPage {
    /** In points. */
    size?: [width: number, height: number];
    text?: string;
    /** Printed at the top, and listed in the outline. */
    heading?: string;
    /** Each is printed, and leads to a web address or a page number. */
    links?: { label: string; to: string | number }[];
    /** For anything else, such as a picture. */
    draw?(pdf: PDFKit.PDFDocument): void;
}

export interface PdfOptions {
    password?: string;
    layout?: 'landscape';
}

/** Pages are A4 unless they have a size. A string is a page of that text. The same pages always give the same bytes. */
export function makePdf(pages: (string | TestPage)[], { password, layout }: PdfOptions = {}) {
    const pdf = new PDFDocument({
        size: 'A4',
        layout,
        autoFirstPage: false,
        bufferPages: true,
        userPassword: password,
        info: { CreationDate: new Date(0) }
    });
    // Every page exists before any is drawn, so that a link can lead forward.
    pages.forEach((page) => pdf.addPage(typeof page === 'object' && page.size ? { size: page.size } : undefined));
    pages.forEach((page, index) => {
        const { text, heading, links = [], draw }: TestPage = typeof page === 'string' ? { text: page } : page;
        pdf.switchToPage(index);
        pdf.x = pdf.y = 72;
        if (heading) {
            pdf.outline.addItem(heading);
            pdf.fontSize(24).text(heading).moveDown(0.5);
        }
        if (text) pdf.fontSize(14).text(text, { lineGap: 8 });
        for (const { label, to } of links) {
            const link = typeof to === 'number' ? to - 1 : to;
            pdf.moveDown()
                .fontSize(14)
                .text(label, { link: link as string, underline: true });
        }
        draw?.(pdf);
    });
    pdf.end();
    return buffer(pdf);
}
