// Sorts a page's words into parts tables, what may be callouts, and the rest.
import groupBy from 'lodash/groupBy';
import maxBy from 'lodash/maxBy';

import {
    centreOf,
    grown,
    heightOf,
    holds,
    nearestQuarter,
    type Rect,
    type Size,
    turnedRect
} from '../recognition/geometry';
import { median } from '../recognition/statistics';
import { type Phrase, phrasesOf, type Print, type Word } from '../recognition/words';
import { keyedLabelsIn, type PartsTable, partsTablesIn } from './partsTables';
import { calloutKeyOf, labelKeyOf } from './vocabulary';

/** Text that stands alone and could be a callout. */
export interface LooseLabel extends Rect {
    key: string;
    angle: number;
}

/** Places are in points. */
export interface PageLayout extends Size {
    /** The way that most of its text runs. */
    angle: number;
    tables: PartsTable[];
    labels: LooseLabel[];
    /** Headings, captions and prose. */
    texts: Print[];
    /** Labels that the page explains with a key of its own. */
    keyed: string[];
}

/** A denser page is a map or a chart, and its columns would take too long to find. */
const MAX_WORDS = 10_000;
const FOOTER_SHARE = 0.085;
const TABLE_PADDING = 4;
/** What may stand beside a label: a quantity, or a sign that joins it to another. */
const ASIDE = /^(?:\(?(?:\d+ ?[x×]|[x×] ?\d+)\)?|\(\d+\)|[,&+*]|\(?ref\.?\)?)$/i;

function labelsIn(phrase: Phrase): (Print & { key: string })[] {
    const whole = calloutKeyOf(phrase.text);
    if (whole) return [{ ...phrase, key: whole }];
    const words = phrase.words.filter(({ text }) => !ASIDE.test(text));
    const labels = words.flatMap((word) =>
        word.text
            .split(/,(?=.)/)
            .map((text) => ({ ...word, key: labelKeyOf(text.replace(/(?<=.)\(\w+\)$/, '')) ?? '' }))
    );
    // "12 V" is a rating, although each half could be a label.
    return labels.every(({ key }) => /^\d/.test(key)) ? labels : [];
}

/** A footer's page number and document number would otherwise pass for a table's last row. */
function aboveFooter(phrases: Phrase[], page: Rect): Phrase[] {
    const start = phrases.findIndex(
        ({ top, bottom, size }, index) =>
            page.bottom - bottom < heightOf(page) * FOOTER_SHARE && top - (phrases[index - 1]?.bottom ?? top) > 2 * size
    );
    return start < 0 ? phrases : phrases.slice(0, start);
}

export function layoutOf(words: Word[], { width, height }: Size): PageLayout {
    const directions = Object.values(groupBy(words.slice(0, MAX_WORDS), ({ angle }) => nearestQuarter(angle)));
    const upright = nearestQuarter(maxBy(directions, 'length')?.[0]?.angle ?? 0);
    const layout: PageLayout = { width, height, angle: upright, tables: [], labels: [], texts: [], keyed: [] };
    for (const running of directions) {
        const angle = median(running.map((word) => word.angle));
        const phrases = phrasesOf(running, angle);
        const page = turnedRect({ left: 0, top: 0, right: width, bottom: height }, -angle);
        const tables = partsTablesIn(aboveFooter(phrases, page)).map(({ rows, area }) => ({
            rows,
            area: grown(area, TABLE_PADDING)
        }));
        const outside = phrases.filter((phrase) => !tables.some(({ area }) => holds(area, centreOf(phrase))));
        layout.tables.push(...tables.map(({ rows, area }) => ({ rows, area: turnedRect(area, angle) })));
        const keyed = keyedLabelsIn(outside);
        layout.keyed.push(...keyed.flatMap(({ text }) => labelKeyOf(text) ?? []));
        for (const phrase of outside) {
            const labels = keyed.some((label) => holds(label, centreOf(phrase))) ? [] : labelsIn(phrase);
            layout.labels.push(...labels.map((label) => ({ ...turnedRect(label, angle), key: label.key, angle })));
            if (labels.length === 0)
                layout.texts.push({ ...turnedRect(phrase, angle), text: phrase.text, size: phrase.size });
        }
    }
    return layout;
}
