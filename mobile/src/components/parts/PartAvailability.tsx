import type { PartDetail } from '@contract/catalogue.contract';
import type { ReactElement } from 'react';

import { parts } from '../../i18n/parts';
import { PartCard } from '../catalogue/PartCard';
import { Section } from '../Section';
import { AvailabilityPanel, StockPanel } from './StockPanel';

export interface PartAvailabilityProps {
    part: PartDetail;
    /** False while only a row's facts are known, when an empty `replacedBy` means nothing. */
    hasDetails: boolean;
}

/** Stock, or that the part is no longer supplied; then whatever replaces it. */
export function PartAvailability({ part, hasDetails }: PartAvailabilityProps): ReactElement {
    const isReplaced = part.replacedBy.length > 0;
    const advice = isReplaced ? parts.useReplacement : hasDetails ? parts.noReplacement : undefined;
    return (
        <>
            {part.active ? (
                <StockPanel part={part} />
            ) : (
                <AvailabilityPanel icon="ban" text={parts.noLongerSupplied} detail={advice} />
            )}
            {isReplaced && (
                <Section title={parts.replacedBy}>
                    {part.replacedBy.map((replacement) => (
                        <PartCard key={replacement.id} part={replacement} />
                    ))}
                </Section>
            )}
        </>
    );
}
