import truncate from 'lodash/truncate';
import upperFirst from 'lodash/upperFirst';

import type { ManualType } from '../../../../contract/manuals.contract';

const MAX_NAME_LENGTH = 180;
const MAX_MODELS_LENGTH = 80;
const MODELS_IN_TITLE = 3;
const BETWEEN_JOINED_WORDS = /(?<=[a-z]{3})-|-(?=[A-Za-z][a-z]{2})|(?<=[a-z]{3})(?=[A-Z][a-z]{2})/g;

// In order: a "Service and parts manual" is a service manual, and a "Service parts list" is not.
const TYPE_WORDS: [ManualType, RegExp][] = [
    ['service', /\b(servic(?!e parts)|repair|workshop|wiring|schematic|circuit|troubleshoot|fault|error|sm\b)/i],
    ['parts', /\b(parts|part list|spare|exploded|diagram|ersatzteil|ricambi|despiece|(pm|ipl|ipb)\b)/i],
    ['user', /\b(user|owner|operat|instruction)/i],
    ['service', /\b(techni|tech\b|install|maintenance|engineer|commission)/i]
];

/** "DW40_service-manual (1).pdf" gives "DW40 service manual". The hyphen of a model such as DW-40 stays. */
export function titleOf(fileName: string): string {
    const name = fileName.replace(/( \(\d\)| - Copy)*(\.pdf)+$/i, '');
    const spaced = (name.includes(' ') ? name : name.replace(BETWEEN_JOINED_WORDS, ' ')).replace(/_|%20/g, ' ');
    const title = truncate(spaced.replace(/\s+/g, ' ').trim(), { length: MAX_NAME_LENGTH, omission: '…' });
    return title.replace(/^[a-z]+( |$)/, upperFirst) || 'Manual';
}

export function typeOf(title: string): ManualType {
    return TYPE_WORDS.find(([, words]) => words.test(title))?.[0] ?? 'user';
}

/** Tells manuals with one name apart: "User manual (DW40, DW50)". */
export function titleWithModels(title: string, models: string[]): string {
    if (models.length === 0) return title;
    const named = truncate(models.slice(0, MODELS_IN_TITLE).join(', '), { length: MAX_MODELS_LENGTH, omission: '…' });
    return `${title} (${named}${models.length > MODELS_IN_TITLE ? ' and others' : ''})`;
}
