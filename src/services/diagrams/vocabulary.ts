// What the cells and headings of a parts table look like.

const LABEL = /^[*#†•([]*(\d{1,3}(?:[.-]\d{1,2}|[.-]?[a-z]{1,2})?|[a-z]{1,2}\d{0,3})[*†.,:;)\]]*$/i;
const DASHES = /\s?[-‐-―−]+\s?/g;
const NUMBER = /^(?!.*[a-z]{3}|.*-$)[A-Z\d][A-Za-z\d./_+#-]*(?: (?:[A-Z]{0,3}\d[A-Z\d./-]*|[A-Z]{1,2})){0,4}$/;
const MEASURE =
    /^(?:\d+(?:[./-]\d+)* ?(?:mm|cm|kg|k?w|v|vac|hz|rpm|bar|psi)|m?\d+(?:\.\d)? ?x ?\d{1,3}|\d{1,3}\.\d\d?(?:-[\d.]+)?)$/i;
const MAX_NUMBER_LENGTH = 30;

export const ITEM_HEADING = /^(?:item|pos|ref|key|index|fig|illus|rep|rif|callout|#|(?:no|nr|n°|nº)\.?$)/i;
export const NUMBER_HEADING =
    /^(?=.{0,20}$).*(?:part|p\/n|c[oó]d|art[ií.-]|order|bestell|teil|r[ée]f[ée]rence|stock|sku|number)/i;
export const QUANTITY_HEADING = /^(?:q\.?t|quan|cant|menge|anz|st[üc]?c?k|pcs|am(?:oun)?t|aantal|(?:no\.? )?req|page)/i;
export const FORMER_HEADING = /former|old|replac(?:es|ed)|previous|supersede|\balt|ancien/i;

/** An item's label as tables and callouts are compared: "(01A)" is "1a". Nothing for any other text. */
export function labelKeyOf(text: string): string | undefined {
    const label = LABEL.exec(text.normalize('NFKC'))?.[1];
    // Short words such as "of" and "No" are not labels.
    if (!label || /^[A-Za-z][a-z]$/.test(label)) return undefined;
    return label
        .toLowerCase()
        .replace(/^0+(?=\d)/, '')
        .replace(/[.-](?=[a-z])/, '');
}

/** Without the marks that point to a footnote, or the brackets and stop around a label. */
export function unadorned(text: string): string {
    return text.replace(/^[*#†•([ ]+|[*†.,:;)\] ]+$/g, '');
}

export function isPartNumber(text: string): boolean {
    const number = unadorned(text).replace(DASHES, '-');
    const digits = number.replace(/\D/g, '').length;
    const isLongEnough = number.length >= 4 && digits >= 2;
    return isLongEnough && number.length <= MAX_NUMBER_LENGTH && NUMBER.test(number) && !MEASURE.test(number);
}

export function isWordy(text: string): boolean {
    return /\p{L}{3}|\p{Lo}/u.test(text) && !isPartNumber(text);
}

/** What a callout must say to mean a row. Some drawings call out the part numbers themselves. */
export function calloutKeyOf(text: string): string | undefined {
    return labelKeyOf(text) ?? (isPartNumber(text) ? text.replace(/[^a-z\d]/gi, '').toLowerCase() : undefined);
}
