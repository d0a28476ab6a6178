import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { UnsentRequest } from '../../hooks/requests/useUnsentRequests';
import { confirmDiscard } from '../../hooks/useWrites';
import { requests } from '../../i18n/requests';
import { writes } from '../../i18n/writes';
import { Button } from '../Button';
import { Card } from '../Card';
import { Column } from '../Stack';
import { Tag } from '../Tag';
import { UnsentWriteNotice } from '../UnsentWriteNotice';
import { RequestLine } from './RequestCard';

/** A Parts ID request opens its progress. A quote has no screen until it is sent, so its buttons are here. */
export function UnsentRequestCard({ request: { write, id, ...line } }: { request: UnsentRequest }): ReactElement {
    const navigation = useNavigation();
    const tag = write.refusal ? (
        <Tag icon="alert-circle-outline" tone="danger" text={requests.notSent} />
    ) : (
        <Tag icon="time-outline" text={requests.waiting} />
    );
    const summary = <RequestLine {...line} tag={tag} />;
    if (id) return <Card onPress={() => navigation.navigate('PartsIdReceipt', { id })}>{summary}</Card>;
    return (
        <Card>
            <Column>
                {summary}
                {write.refusal ? (
                    <UnsentWriteNotice write={write} />
                ) : (
                    <Button title={writes.discard} look="plain" onPress={() => void confirmDiscard([write])} />
                )}
            </Column>
        </Card>
    );
}
