import type { PartsList } from '@contract/lists.contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useQuoteRequest } from '../../hooks/requests/useQuoteRequest';
import { confirmDiscard } from '../../hooks/useWrites';
import { quotes } from '../../i18n/requests';
import { writes } from '../../i18n/writes';
import { Button } from '../Button';
import { Callout } from '../Callout';
import { Column, Row } from '../Stack';
import { UnsentWriteNotice } from '../UnsentWriteNotice';

/** While a request is unsent, and for the minute after, its state takes the button's place. */
export function RequestQuoteButton({ list }: { list: PartsList }): ReactElement {
    const navigation = useNavigation();
    const { unsent, recent, request } = useQuoteRequest(list);
    if (unsent?.refusal) return <UnsentWriteNotice write={unsent} />;
    if (unsent) {
        return (
            <Row>
                <Column grow>
                    <Callout tone="info" icon="time-outline" message={quotes.waiting} />
                </Column>
                <Button title={writes.discard} look="plain" onPress={() => void confirmDiscard([unsent])} />
            </Row>
        );
    }
    if (recent) {
        const view = (): void => navigation.navigate('Request', { id: recent.id });
        return <Button title={quotes.sentAs(recent.ref)} look="secondary" icon="checkmark-circle" onPress={view} />;
    }
    return (
        <Button
            title={quotes.request}
            icon="document-text-outline"
            disabled={list.items.length === 0}
            onPress={request}
        />
    );
}
