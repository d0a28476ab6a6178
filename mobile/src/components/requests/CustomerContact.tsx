import type { SupplierRequest } from '@contract/requests.contract';
import type { ReactElement } from 'react';

import { useMessageCustomer } from '../../hooks/chat/useInbox';
import { queue } from '../../i18n/requests';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Card } from '../Card';
import { ContactButton } from '../ContactButton';
import { Section } from '../Section';
import { Column, Row } from '../Stack';
import { Tag } from '../Tag';

function MessageButton({ customerId }: { customerId: string }): ReactElement {
    const { isOpening, open } = useMessageCustomer(customerId);
    return (
        <Button
            title={queue.messageCustomer}
            icon="chatbubble-ellipses-outline"
            look="secondary"
            busy={isOpening}
            onPress={open}
        />
    );
}

export function CustomerContact({ request }: { request: SupplierRequest }): ReactElement | null {
    const { customer, ownerId } = request;
    if (!customer || !ownerId) return null;
    const { contactPref, phone } = request.kind === 'part_id' ? request : { contactPref: null, phone: null };
    return (
        <Section title={queue.customer}>
            <Card>
                <Column>
                    <Row wrap>
                        <Column gap="none" grow>
                            <AppText variant="strong">{customer.displayName}</AppText>
                            <AppText variant="small" ink="quiet">
                                {customer.companyName}
                            </AppText>
                        </Column>
                        {contactPref && <Tag icon="star" tone="info" text={queue.prefers[contactPref]} />}
                    </Row>
                    <MessageButton customerId={ownerId} />
                    <ContactButton kind="phone" address={phone ?? customer.phone} />
                    <ContactButton kind="email" address={customer.contactEmail} />
                </Column>
            </Card>
        </Section>
    );
}
