import { either, every, FIELD, term } from '../terms';
import { type Form, FORMS, type KnownWord, type Slot, type Wording } from './wordForms';

/** Where a part may have the words. Each takes in the one before. */
export type Scope = 'name' | 'maker' | 'details';

const WRITTEN_OUT: Form[] = ['literal', 'spelling', 'abbreviation'];
export const WHOLE_WORDS: Form[] = [...WRITTEN_OUT, 'synonym', 'paraphrase'];

// The forms allowed at each stage. Within a stage the thing itself comes first, so "Wheels" is before "Wheel bracket".
const STAGES: (readonly Form[])[][] = [
    [['literal'], ['literal', 'spelling']],
    [WRITTEN_OUT],
    [[...WRITTEN_OUT, 'synonym']],
    [WHOLE_WORDS],
    [[...WRITTEN_OUT, 'beginning']],
    [[...WHOLE_WORDS, 'beginning']],
    [[...WRITTEN_OUT, 'typo']],
    [FORMS]
];

// A phrase of the thesaurus names one thing, so for "ice bin" an ice bucket is before an "Ice bin button".
const STAGES_TO_SYNONYMS = 3;
const PHRASE_STAGES = [STAGES.slice(0, STAGES_TO_SYNONYMS).flat(), ...STAGES.slice(STAGES_TO_SYNONYMS)];

function termIn(field: string, { word, isOpen }: KnownWord): string {
    return term(field + word) + (isOpen ? '*' : '');
}

function wordIn(scope: Scope, known: KnownWord, form: Form): string | null {
    const makerIds = scope === 'name' || form === 'synonym' || form === 'paraphrase' ? [] : known.makerIds;
    const fields = scope === 'details' ? [FIELD.maker, FIELD.fittedMaker] : [FIELD.maker];
    return either([
        known.names > 0 ? termIn(FIELD.name, known) : null,
        known.details > 0 && scope === 'details' ? termIn(FIELD.details, known) : null,
        ...fields.flatMap((field) => makerIds.map((id) => term(field + id)))
    ]);
}

function wordingsIn(forms: readonly Form[], { wordings }: Slot): Wording[] {
    return wordings.filter(({ form }) => forms.includes(form));
}

/** The halves of a word count only in a name. "Gas" and "kit" somewhere in the details are no "gaskit". */
function having({ form, words }: Wording, scope: Scope): string | null {
    const isSplit = form === 'spelling' && words.length > 1;
    return every(words.map((word) => wordIn(isSplit ? 'name' : scope, word, form)));
}

/** Matches the parts that have every slot. */
export function havingAll(slots: Slot[], scope: Scope, forms: readonly Form[] = FORMS): string | null {
    return every(slots.map((slot) => either(wordingsIn(forms, slot).map((wording) => having(wording, scope)))));
}

/** Matches the parts that are the thing that a slot names. */
export function beingThing(slot: Slot, forms: readonly Form[]): string | null {
    const lastWords = wordingsIn(forms, slot).flatMap(({ words }) => words.slice(-1));
    return either(lastWords.filter(({ heads }) => heads > 0).map((word) => termIn(FIELD.head, word)));
}

/**
 * Expressions for the parts that have every slot, best first: the closest forms, and the thing before its
 * accessories.
 */
export function tiersOf(slots: Slot[], scope: Scope): string[] {
    const widest = havingAll(slots, scope);
    if (widest === null) return [];
    const subjects = slots.filter((slot) => slot.canBeSubject && beingThing(slot, FORMS) !== null);
    const tiers = new Set<string | null>([null]);
    for (const stage of slots.every(({ isInPhrase }) => isInPhrase) ? PHRASE_STAGES : STAGES) {
        if (tiers.has(widest)) break;
        const matches = stage
            .filter((forms) => slots.some(({ wordings }) => wordings.some(({ form }) => form === forms.at(-1))))
            .map((forms) => ({ forms, all: havingAll(slots, scope, forms) }))
            .filter(({ all }) => !tiers.has(all));
        for (const things of [subjects.slice(-1), subjects.slice(0, -1)]) {
            for (const { forms, all } of matches)
                tiers.add(every([either(things.map((slot) => beingThing(slot, forms))), all]));
        }
        for (const { all } of matches) tiers.add(all);
    }
    return [...tiers].filter((tier) => tier !== null);
}
