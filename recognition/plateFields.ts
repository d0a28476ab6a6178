// Finds a plate's fields by their labels and by where they stand. Recognition often drops spaces, so none is relied on.
import type { PlateFields, PlateReading } from '../contract/plateReader.contract';
import { MODEL_LABEL, PART_LABEL, SERIAL_LABEL } from '../contract/plates';
import type { TextLine } from './readPicture';

const MAX_FIELD_LENGTH = 60;
const MIN_NUMBER_LENGTH = 4;
const MIN_MAKER_CONFIDENCE = 0.85;
/** How far a value may stand from its label, in line heights. */
const REACH = { beside: 12, below: 2.5 };

const END = '(?![a-z0-9])';
const NUMBER = `(?:n(?:umber|ummer|[uú]mero)|n(?:u[a-z]*|[o0r°])${END}|no(?=\\d)|n\\.|#)`;

/** A label, perhaps with "No.", and perhaps again in other languages: "MODEL NO. / MODÈLE:". */
function labelOf(forms: string[], translations: string): RegExp {
    const tail = `[\\s.,:-]*${NUMBER}?[\\s.]*`;
    return new RegExp(`(?:${forms.join('|')})${tail}(?:[/|-]\\s*(?:${translations})${tail})*[\\s.:;,=#]*`, 'i');
}

const alone = (label: string): string => `(?<![a-z])(?:${label})${END}`;

const ANY_MODEL_LABEL = `modèle|${MODEL_LABEL}`;
const ANY_SERIAL_LABEL = `série|${SERIAL_LABEL}`;

/**
 * Each label as it is printed, and then as it is often misread or run into its value. The first that gives a field its
 * value wins, since "Type" may also name a gas or a kind of appliance.
 */
const LABELS: [keyof PlateFields, RegExp][] = [
    [
        'model',
        labelOf(
            [alone(`(?=m)(?:${ANY_MODEL_LABEL})|modei|e-nr`), 'm[o0][do0]e[l1]', '^mod(?=\\d)', '^m/n'],
            ANY_MODEL_LABEL
        )
    ],
    ['model', labelOf(['^type?', '^tipo'], ANY_MODEL_LABEL)],
    [
        'serial',
        labelOf(
            [alone(`${ANY_SERIAL_LABEL}|s[i1l]n`), 'ser[i1l]?a[l1ift]', '^erial', '(?<![a-z])s(?:/n|er\\.?no)'],
            ANY_SERIAL_LABEL
        )
    ],
    ['partNumber', labelOf([alone(`${PART_LABEL}|cod(?:e|ice)?`), '^p/n', '^part ?no'], PART_LABEL)]
];

const RATING = /(?:^|\s)(?:volt|amps?\b|watts?\b|hz\b|phase|date|year|mfg|made in|[\d./-]+\s?(?:v|vac|hz|kw)\b)/i;
const NOT_A_MAKER = /\d|^\W*(?:listed|warning|caution|danger|nsf|intertek)|^.{0,2}$/i;

const hasDigit = (text: string): boolean => /\d/.test(text);

/** The text up to the next label or rating. */
function valueIn(text: string): string {
    const ends = [RATING, ...LABELS.map(([, label]) => label)].map((next) => text.search(next));
    return text.slice(0, Math.min(MAX_FIELD_LENGTH, ...ends.filter((end) => end >= 0))).replace(/^\W+|[\s.,:;]+$/g, '');
}

/** The nearest line to the right of a label, and the nearest below it, as the plate is read. */
function neighboursOf({ box: label }: TextLine, lines: TextLine[]): TextLine[] {
    const placed = lines.map((line) => {
        const { x, y, width, height } = line.box;
        // The longer of the two shows the slant of their row better.
        const { angle } = width > label.width ? line.box : label;
        const along = (x - label.x) * Math.cos(angle) + (y - label.y) * Math.sin(angle);
        const down = (y - label.y) * Math.cos(angle) - (x - label.x) * Math.sin(angle);
        const unit = Math.max(height, label.height);
        return { line, along, down: down / unit, gap: (Math.abs(along) - (width + label.width) / 2) / unit };
    });
    const beside = placed.filter(({ along, down, gap }) => along > 0 && Math.abs(down) < 0.6 && gap < REACH.beside);
    const below = placed.filter(({ down, gap }) => gap < 0 && down >= 0.6 && down < REACH.below);
    return [beside.sort((a, b) => a.gap - b.gap), below.sort((a, b) => a.down - b.down)].flatMap(([nearest]) =>
        nearest ? [nearest.line] : []
    );
}

interface Labelled {
    value: string;
    labelLine: TextLine;
    valueLine: TextLine;
}

function valuesOf(label: RegExp, lines: TextLine[]): Labelled[] {
    const [inline, nearby]: [Labelled[], Labelled[]] = [[], []];
    for (const labelLine of lines) {
        const match = label.exec(labelLine.text);
        if (!match) continue;
        const value = valueIn(labelLine.text.slice(match.index + match[0].length));
        inline.push({ value, labelLine, valueLine: labelLine });
        // In the middle of a line, a label with no value is prose: "always give the model no."
        if (match.index > 0) continue;
        for (const valueLine of neighboursOf(labelLine, lines)) {
            nearby.push({ value: valueIn(valueLine.text), labelLine, valueLine });
        }
    }
    return [...inline, ...nearby].filter(({ value }) => value !== '');
}

/** The maker is only a guess, the largest words with no label, until the catalogue has been asked. */
export function plateOf(lines: TextLine[]): Omit<PlateReading, 'barcodes'> {
    const fields: PlateFields = { manufacturer: '', model: '', serial: '', partNumber: '' };
    const texts = new Map(lines.map((line) => [line, line.text]));
    const unlabelled = new Set(lines);
    for (const [field, label] of LABELS) {
        if (fields[field]) continue;
        const values = valuesOf(label, lines);
        const found =
            field === 'model'
                ? (values.find(({ value }) => hasDigit(value)) ?? values[0])
                : values.find(({ value }) => hasDigit(value) && value.length >= MIN_NUMBER_LENGTH);
        if (!found) continue;
        const { value, labelLine, valueLine } = found;
        fields[field] = value;
        unlabelled.delete(valueLine);
        if (labelLine === valueLine) continue;
        texts.set(valueLine, `${labelLine.text} ${valueLine.text}`);
        texts.delete(labelLine);
    }
    const names = [...unlabelled]
        .filter(({ confidence }) => confidence >= MIN_MAKER_CONFIDENCE)
        .map(({ text }) => valueIn(text));
    fields.manufacturer = names.find((name) => !NOT_A_MAKER.test(name)) ?? '';
    return { fields, lines: [...texts.values()] };
}

export function namesItsMachine(lines: TextLine[]): boolean {
    const { model, serial } = plateOf(lines).fields;
    return hasDigit(model) && serial !== '';
}
