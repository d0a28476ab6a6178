import type { SupplierRequest } from '@contract/requests.contract';
import type { ReactElement } from 'react';

import { requests } from '../../i18n/requests';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { PartCard } from '../catalogue/PartCard';
import { Section } from '../Section';

export function TeamAnswer({ request }: { request: SupplierRequest }): ReactElement {
    const part = request.kind === 'part_id' && request.identifiedPart;
    return (
        <>
            {part && (
                <Section title={requests.identifiedPart}>
                    <PartCard part={part} />
                </Section>
            )}
            {request.agentNote && (
                <Section title={requests.teamNote}>
                    <Card>
                        <AppText selectable>{request.agentNote}</AppText>
                    </Card>
                </Section>
            )}
        </>
    );
}
