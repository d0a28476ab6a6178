import type { InboxEntry } from '@contract/inbox.contract';
import { listMachines } from '@contract/machines.contract';
import { listRequestQueue } from '@contract/requests.contract';
import { useNavigation } from '@react-navigation/native';
import compact from 'lodash/compact';
import { type ReactElement, useState } from 'react';

import { useKeptFresh } from '../../hooks/requests/useRequest';
import { usePagedRead } from '../../hooks/useRead';
import { accounts } from '../../i18n/accounts';
import { inbox } from '../../i18n/inbox';
import { ResetCodeSheet } from '../accounts/ResetCodeSheet';
import { Button } from '../Button';
import { Card } from '../Card';
import { ContactButton } from '../ContactButton';
import { ListRow } from '../ListRow';
import { PagedSection } from '../PagedSection';
import { RequestCard } from '../requests/RequestCard';
import { Column } from '../Stack';

/** Who the agent is talking to, with their requests and machines. */
export function CustomerPanel({ customer }: Pick<InboxEntry, 'customer'>): ReactElement {
    const { navigate } = useNavigation();
    const [isIssuingCode, setIsIssuingCode] = useState(false);
    const theirs = { query: { ownerId: customer.id } };
    const requests = usePagedRead(listRequestQueue, theirs, useKeptFresh());
    const machines = usePagedRead(listMachines, theirs, useKeptFresh());
    return (
        <>
            <Column>
                <Card flush>
                    <ListRow icon="person-outline" title={customer.displayName} detail={customer.companyName} />
                </Card>
                <ContactButton kind="phone" address={customer.phone} />
                <ContactButton kind="email" address={customer.contactEmail} />
                <Button
                    title={accounts.issueCode}
                    icon="lock-open-outline"
                    look="plain"
                    onPress={() => setIsIssuingCode(true)}
                />
            </Column>
            <PagedSection title={inbox.requests} read={requests} empty={inbox.noRequests}>
                {(items) =>
                    items.map((request) => (
                        <RequestCard
                            key={request.id}
                            request={request}
                            showHolder
                            onPress={() => navigate('RequestHandling', { id: request.id })}
                        />
                    ))
                }
            </PagedSection>
            <PagedSection title={inbox.machines} read={machines} empty={inbox.noMachines}>
                {(items) => (
                    <Card flush>
                        {items.map(({ id, name, manufacturer, model, modelId, serial }) => (
                            <ListRow
                                key={id}
                                title={`${manufacturer} ${model}`}
                                detail={compact([name, serial && inbox.serial(serial)]).join('\n')}
                                onPress={modelId ? () => navigate('Model', { id: modelId }) : undefined}
                            />
                        ))}
                    </Card>
                )}
            </PagedSection>
            {isIssuingCode && <ResetCodeSheet email={customer.email} onClose={() => setIsIssuingCode(false)} />}
        </>
    );
}
