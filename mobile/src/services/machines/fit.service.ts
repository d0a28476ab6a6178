import type { FittedPart } from '@contract/catalogue.contract';
import type { PartSummary } from '@contract/parts.contract';
import compact from 'lodash/compact';
import intersection from 'lodash/intersection';
import map from 'lodash/map';
import memoize from 'lodash/memoize';
import sortBy from 'lodash/sortBy';
import words from 'lodash/words';

import { fit as copy } from '../../i18n/machines';
import { type Fitment, useFitmentStore } from '../../stores/machines.store';
import { askToConfirm } from '../../stores/overlays.store';

const UNSORTED_CATEGORY = 'Other';
const SAYS_NO_KIND = /\d|^(.{1,2}|assembly|assy|asm|kit|set|unit|complete|left|right|upper|lower|white|black)$/;

export type Verdict = { model: string } & ({ fits: true; note: string | null } | { fits: false; listed: FittedPart[] });

/** The words before any qualifier. The last says what the part is: "Inner door gasket, silicone" is a gasket. */
const kindWordsOf = memoize((name: string) =>
    words(name.toLowerCase().split(/[,(]| - | with | for /)[0], /[^\s/-]+/g).filter((word) => !SAYS_NO_KIND.test(word))
);

/** The listed parts that are the same kind of thing, or else of the same category. The most alike come first. */
function listedInstead({ parts }: Fitment, { name, category }: PartSummary): FittedPart[] {
    const wanted = kindWordsOf(name);
    const supplied = [...parts.values()].filter(({ active }) => active);
    const sameKind = supplied.filter((other) => wanted.length > 0 && kindWordsOf(other.name).at(-1) === wanted.at(-1));
    const likeness = (other: FittedPart): number => intersection(wanted, kindWordsOf(other.name)).length;
    const isRelated = (other: FittedPart): boolean => other.category === category && category !== UNSORTED_CATEGORY;
    return sortBy(sameKind.length > 0 ? sameKind : supplied.filter(isRelated), (other) => -likeness(other));
}

/** A model with no fitment gives no verdict, since nothing is known either way. */
function isUnlisted({ parts, isWhole }: Fitment, { id }: PartSummary): boolean {
    return isWhole && parts.size > 0 && !parts.has(id);
}

export function verdictOn(fitment: Fitment | undefined, part: PartSummary): Verdict | undefined {
    if (!fitment) return undefined;
    const model = fitment.model.name;
    const fitted = fitment.parts.get(part.id);
    if (fitted) return { model, fits: true, note: fitted.note };
    return isUnlisted(fitment, part) ? { model, fits: false, listed: listedInstead(fitment, part) } : undefined;
}

/** Whether to go on with these parts. It asks only if some are not listed for the machine in hand. */
export async function confirmFit(parts: PartSummary[], confirmLabel: string): Promise<boolean> {
    const { fitment } = useFitmentStore.getState();
    const unlisted = parts.filter((part) => fitment && isUnlisted(fitment, part));
    const [first, second] = unlisted;
    if (!fitment || !first) return true;
    const listed = second ? [] : map(listedInstead(fitment, first), 'partNumber');
    const sentences = [
        copy.question(map(unlisted, 'partNumber')),
        listed.length > 0 && `${copy.listedInstead(listed)}.`
    ];
    return askToConfirm({
        title: copy.notListed(fitment.model.name),
        message: compact(sentences).join(' '),
        confirmLabel
    });
}
