import type { Column } from '../cells/column';
import { code, label, yesOrNo } from '../cells/text';

export const manufacturer: Column = {
    ...label(120),
    required: true,
    headings: ['manufacturer name', 'maker', 'make', 'brand', 'brand name', 'mfr', 'mfg', 'manuf', 'oem', 'hersteller']
};

export const model: Column = {
    ...code(200),
    required: true,
    headings: ['model name'],
    looseHeadings: ['model no', 'modell']
};

export const partNumber: Column = {
    ...code(100),
    required: true,
    headings: ['part code', 'pn', 'mpn', 'manufacturer part no', 'mfr part no', 'mfg part no', 'oem no', 'oem part no'],
    looseHeadings: ['part', 'sku', 'item no', 'item code', 'product code', 'stock code', 'article no', 'artikelnummer']
};

export const active: Column = { ...yesOrNo, headings: ['is active', 'enabled'] };
