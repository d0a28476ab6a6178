import { either, every, FIELD, term } from '../terms';
import { type Form, FORMS, type KnownWord, type Slot, type Wording } from './wordForms';

/** Where a part may have the words. Each takes in the one before. */
export type Scope = 'name' | 'maker' | 'details';

function termIn(field: string, { word, isOpen }: KnownWord): string {
    return term(field + word) + (isOpen ? '*' : '');
}

function wordIn(scope: Scope, known: KnownWord, form: Form): string | null {
    const makerIds = scope === 'name' || form === 'synonym' ? [] : known.makerIds;
    const fields = scope === 'details' ? [FIELD.maker, FIELD.fittedMaker] : [FIELD.maker];
    return either([
        known.names > 0 ? termIn(FIELD.name, known) : null,
        known.details > 0 && scope === 'details' ? termIn(FIELD.details, known) : null,
        ...fields.flatMap((field) => makerIds.map((id) => term(field + id)))
    ]);
}

function wordingsUpTo(widest: Form, { wordings }: Slot): Wording[] {
    return wordings.filter(({ form }) => FORMS.indexOf(form) <= FORMS.indexOf(widest));
}

/** Matches the parts that have every slot. */
export function havingAll(slots: Slot[], scope: Scope, widest: Form = 'typo'): string | null {
    return every(
        slots.map((slot) =>
            either(
                wordingsUpTo(widest, slot).map(({ form, words }) =>
                    every(words.map((word) => wordIn(scope, word, form)))
                )
            )
        )
    );
}

/** Matches the parts that are the thing that a slot names. */
function beingThing(slot: Slot, widest: Form): string | null {
    const lastWords = wordingsUpTo(widest, slot).flatMap(({ words }) => words.slice(-1));
    return either(lastWords.filter(({ heads }) => heads > 0).map((word) => termIn(FIELD.head, word)));
}

/**
 * Expressions for the parts that have every slot, best first. The thing asked for comes before its accessories, and a
 * word as it was typed before its other forms. A plural is close enough that the thing still comes first.
 */
export function tiersOf(slots: Slot[], scope: Scope): string[] {
    if (havingAll(slots, scope) === null) return [];
    const subjects = slots.filter((slot) => slot.canBeSubject && beingThing(slot, 'typo') !== null);
    const [lastSubject, otherSubjects] = [subjects.slice(-1), subjects.slice(0, -1)];
    const groups: Form[][] = [['literal', 'spelling'], ['synonym'], ['beginning'], ['typo']];
    const tiers = groups.flatMap((group) => {
        const forms = group.filter((form) => slots.some(({ wordings }) => wordings.some((it) => it.form === form)));
        const matches = forms.map((form) => ({ form, all: havingAll(slots, scope, form) }));
        const being = (things: Slot[]): (string | null)[] =>
            matches.map(({ form, all }) => every([either(things.map((slot) => beingThing(slot, form))), all]));
        return [...being(lastSubject), ...being(otherSubjects), ...matches.map(({ all }) => all)];
    });
    return [...new Set(tiers)].filter((tier) => tier !== null);
}
