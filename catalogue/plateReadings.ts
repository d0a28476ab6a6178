// From a reading to questions for the catalogue, and from its answers back to the plate's fields.
import compact from 'lodash/compact';
import map from 'lodash/map';
import uniq from 'lodash/uniq';

import { MAX_FILTER_LENGTH, type NameMatches } from '../contract/catalogue.contract';
import type { Machine } from '../contract/machines.contract';
import type { PlateFields, PlateReading } from '../contract/plateReader.contract';
import { MAX_SCAN_LENGTH } from '../contract/search.contract';
import { searchKey, wordsOf } from '../contract/searchKey';
import { mentionOf } from '../contract/textFilter';
import { plateShapeOf } from './modelKeys';

const MAX_CODES = 5;
/** A shorter serial number may stand on a plate by chance, so it counts only under its label. */
const MIN_UNLABELLED_SERIAL_LENGTH = 6;

const CODE = /^(?=.*\d)[a-z0-9][a-z0-9./-]{3,29}$/i;
const RATING = /^(\d{1,4}([./-]\d{1,4})?(v|vac|hz|k?w|a|n-?)?|r-?\d{3}a?|ipx?\d+)$/i;
const SERIAL = /^(?=.{7,})(\D*\d){5}/;

const shapeOf = (text: string): string => plateShapeOf(searchKey(text));

/** Lines that are one code and nothing else, largest first. Their labels may have worn away, or never been printed. */
function loneCodesIn(lines: string[]): string[] {
    return lines
        .map((line) => line.replace(/^\W+|^[a-z]{3,}[.:]|\W+$/gi, ''))
        .filter((line) => CODE.test(line) && !RATING.test(line));
}

/** What to ask the catalogue's search for makers and models. */
export function plateQuery({ manufacturer, model }: PlateFields, lines: string[] = []): string {
    const text = [manufacturer, model && `Model ${model}`, ...lines.filter((line) => line !== manufacturer)];
    return compact(text).join('\n').slice(0, MAX_FILTER_LENGTH);
}

/** What may be a part's code, the likeliest first. On a machine's plate, a number with no label is not. */
export function partCodesOn({ barcodes, fields, lines }: PlateReading): string[] {
    const words = lines.flatMap((line) => line.split(' '));
    const unclaimed =
        fields.model && fields.serial ? [] : loneCodesIn([...lines, ...words]).filter((code) => code !== fields.serial);
    const codes = [...barcodes, fields.partNumber, fields.model, ...unclaimed];
    return uniq(compact(codes.map((code) => code.replaceAll('\0', '').trim().slice(0, MAX_SCAN_LENGTH)))).slice(
        0,
        MAX_CODES
    );
}

/** Fills in what had no label. The model stays as it was read, so that it can be held against the matches. */
export function completedFields(
    { fields, lines }: PlateReading,
    names?: NameMatches,
    partCodes: string[] = []
): PlateFields {
    const [best] = names?.models ?? [];
    const words = wordsOf(lines.join(' '));
    const makers = map([...map(names?.models, 'manufacturer'), ...(names?.manufacturers ?? [])], 'name');
    const codes = loneCodesIn(lines).filter((code) => ![fields.serial, fields.partNumber, ...partCodes].includes(code));
    const matchedLine = best && lines.find((line) => shapeOf(line).startsWith(shapeOf(best.name)));
    const model = fields.model || matchedLine || (codes.find((code) => !SERIAL.test(code)) ?? '');
    // With no model to set it apart from, or a second candidate, a guess at the serial could well be wrong.
    const [serial = '', rival] = codes.filter((code) => SERIAL.test(code) && !shapeOf(model).includes(shapeOf(code)));
    return {
        manufacturer: makers.find((name) => mentionOf(name, words)) ?? fields.manufacturer,
        model,
        serial: fields.serial || (model && !rival ? serial : ''),
        partNumber: fields.partNumber
    };
}

/** The kept machines with this serial number, or else with one that stands anywhere in the reading. */
export function machinesOnPlate(machines: Machine[], serial: string, elsewhere: string[] = []): Machine[] {
    const [wanted, texts] = [shapeOf(serial), elsewhere.map(shapeOf)];
    const known = machines.map((machine) => ({ machine, shape: shapeOf(machine.serial) }));
    const equal = known.filter(({ shape }) => shape !== '' && shape === wanted);
    const within = known.filter(
        ({ shape }) => shape.length >= MIN_UNLABELLED_SERIAL_LENGTH && texts.some((text) => text.includes(shape))
    );
    return map(equal.length > 0 ? equal : within, 'machine');
}

/** Two makers may use one serial number, so a machine opens unasked only when the plate names no other model. */
export function isSurely(machine: Machine, serial: string, names: NameMatches | undefined): boolean {
    const models = names?.models ?? [];
    const agrees = models.some(({ id }) => id === machine.modelId) || models.every(({ match }) => match === 'partial');
    return agrees && shapeOf(machine.serial) === shapeOf(serial);
}
