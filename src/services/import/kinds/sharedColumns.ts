import { code } from '../cells/code';
import type { Column } from '../cells/column';
import { fromHtml } from '../cells/html';
import { label, yesOrNo } from '../cells/text';

export const manufacturer: Column = {
    ...fromHtml(label(120)),
    required: true,
    headings: ['manufacturer name', 'maker', 'make', 'brand', 'brand name', 'mfr', 'mfg', 'manuf', 'oem', 'hersteller'],
    looseHeadings: ['brands']
};

export const model: Column = {
    ...code(200),
    required: true,
    headings: ['model name'],
    looseHeadings: ['model no', 'modell']
};

const SUPPLIERS_NUMBERS = ['sku', 'item no', 'item code', 'product code', 'stock code', 'article no', 'artikelnummer'];

export const partNumber: Column = {
    ...code(100),
    required: true,
    headings: ['part code', 'pn', 'mpn', 'manufacturer part no', 'mfr part no', 'mfg part no', 'oem no', 'oem part no'],
    looseHeadings: ['part', ...SUPPLIERS_NUMBERS]
};

export const stockCode: Column = {
    ...code(100),
    headings: ['our code', 'stock no', 'internal reference'],
    looseHeadings: SUPPLIERS_NUMBERS
};

/** How a feed names a part that the catalogue already has. */
export const knownPart = { part_number: { ...partNumber, unless: 'stock_code' }, stock_code: stockCode };

export const active: Column = {
    ...yesOrNo,
    headings: ['is active', 'enabled'],
    looseHeadings: ['status', 'item status', 'part status', 'product status']
};
