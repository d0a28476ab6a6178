import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { UnsentRequest } from '../../hooks/requests/useUnsentRequests';
import { requests } from '../../i18n/requests';
import { Card } from '../Card';
import { Tag } from '../Tag';
import { RequestLine } from './RequestCard';

/** Opens where it can be retried or discarded. */
export function UnsentRequestCard({ request: { write, id, ...line } }: { request: UnsentRequest }): ReactElement {
    const navigation = useNavigation();
    const tag = write.refusal ? (
        <Tag icon="alert-circle-outline" tone="danger" text={requests.notSent} />
    ) : (
        <Tag icon="time-outline" text={requests.waiting} />
    );
    return (
        <Card onPress={() => navigation.navigate(line.kind === 'quote' ? 'List' : 'PartsIdReceipt', { id })}>
            <RequestLine {...line} tag={tag} />
        </Card>
    );
}
