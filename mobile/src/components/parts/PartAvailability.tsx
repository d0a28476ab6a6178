import type { ReactElement } from 'react';

import type { KnownPart } from '../../hooks/catalogue/usePart';
import { parts } from '../../i18n/parts';
import { PartCard } from '../catalogue/PartCard';
import { Section } from '../Section';
import { AvailabilityPanel, StockPanel } from './StockPanel';

/** Stock, or that the part is no longer supplied; then whatever replaces it. */
export function PartAvailability({ part }: { part: KnownPart }): ReactElement {
    const isReplaced = part.replacedBy.length > 0;
    const advice = isReplaced ? parts.useReplacement : part.knowsReplacements ? parts.noReplacement : undefined;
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
