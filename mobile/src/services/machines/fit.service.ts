import { readName } from '@catalogue/terms';
import type { FittedPart } from '@contract/catalogue.contract';
import type { PartSummary } from '@contract/parts.contract';
import { remembering } from '@contract/remembering';
import { stemOf } from '@contract/searchQuery';
import compact from 'lodash/compact';
import intersectionBy from 'lodash/intersectionBy';
import map from 'lodash/map';
import sortBy from 'lodash/sortBy';

import { fit as copy } from '../../i18n/machines';
import { type Fitment, useFitmentStore } from '../../stores/machines.store';
import { askToConfirm } from '../../stores/overlays.store';

const UNSORTED_CATEGORY = 'Other';

export type Verdict = { model: string } & ({ fits: true; note: string | null } | { fits: false; listed: FittedPart[] });

const readOnce = remembering(readName);

/** The listed parts that are the same kind of thing, or else of the same category. The most alike come first. */
function listedInstead({ parts }: Fitment, { name, category }: PartSummary): FittedPart[] {
    const shared = (other: FittedPart, words: 'heads' | 'terms'): number =>
        intersectionBy(readOnce(name)[words], readOnce(other.name)[words], stemOf).length;
    const supplied = [...parts.values()].filter(({ active }) => active);
    const sameKind = supplied.filter((other) => shared(other, 'heads') > 0);
    const isRelated = (other: FittedPart): boolean => other.category === category && category !== UNSORTED_CATEGORY;
    return sortBy(sameKind.length > 0 ? sameKind : supplied.filter(isRelated), (other) => -shared(other, 'terms'));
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
