import { contentOf, gtinOf } from '@contract/barcode';

/** A code as a person would read it off the box. */
export function readableCode(code: string): string {
    const content = contentOf(code);
    const gtin = content.length > 14 && gtinOf(code);
    return gtin ? gtin.replace(/^0/, '') : content.replace(/\p{Cc}/gu, ' ').trim();
}
