import type { PartSummary } from '@contract/parts.contract';
import type { ReactElement } from 'react';

import { fit as copy } from '../../i18n/machines';
import { AppText } from '../AppText';
import { PartCard } from '../catalogue/PartCard';
import { Column } from '../Stack';
import { useFitVerdict } from './FitVerdict';

const PARTS_SHOWN = 4;

export interface ListedInsteadProps {
    part: PartSummary;
    /** In place of opening the part. */
    onPick?(part: PartSummary): void;
}

/** For a part that is not listed for the machine in hand: the parts of its kind that are. */
export function ListedInstead({ part, onPick }: ListedInsteadProps): ReactElement | null {
    const verdict = useFitVerdict(part);
    if (!verdict || verdict.fits || verdict.listed.length === 0) return null;
    return (
        <Column>
            <AppText variant="label">{copy.listedFor(verdict.model)}</AppText>
            {verdict.listed.slice(0, PARTS_SHOWN).map((listed) => (
                <PartCard key={listed.id} part={listed} onPress={onPick && (() => onPick(listed))} />
            ))}
        </Column>
    );
}
