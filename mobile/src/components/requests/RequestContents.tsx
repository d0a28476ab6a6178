import type { PartIdRequest, QuoteRequest, SupplierRequest } from '@contract/requests.contract';
import { useNavigation } from '@react-navigation/native';
import compact from 'lodash/compact';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { countOf } from '../../i18n/common';
import { partsId, requests } from '../../i18n/requests';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { ListRow } from '../ListRow';
import { Section } from '../Section';
import { Column, Row } from '../Stack';
import { Tag } from '../Tag';
import { PhotoTiles } from './PhotoTiles';

function PartIdContents({ request }: { request: PartIdRequest }): ReactElement {
    const { contactPref, phone } = request;
    const facts = [
        [partsId.manufacturer, request.manufacturer],
        [partsId.model, request.model],
        [partsId.serial, request.serial],
        [partsId.quantity, request.quantity],
        [requests.contactBy, contactPref === 'phone' ? phone : requests.contactPrefs.email]
    ].filter(([, value]) => value);
    return (
        <Section title={requests.details}>
            <Card>
                <Column gap="md">
                    <PhotoTiles photos={request.photoUrls} />
                    <AppText selectable>{request.description}</AppText>
                    <Row gap="md" wrap style={styles.facts}>
                        {facts.map(([label, value]) => (
                            <Column key={label} gap="none" style={styles.fact}>
                                <AppText variant="caption" ink="quiet">
                                    {label}
                                </AppText>
                                <AppText variant="strong" selectable>
                                    {value}
                                </AppText>
                            </Column>
                        ))}
                    </Row>
                </Column>
            </Card>
        </Section>
    );
}

function QuoteContents({ request }: { request: QuoteRequest }): ReactElement {
    const { listName, snapshot, withdrawnPartIds, serial } = request;
    const machine = compact([request.manufacturer, request.model]).join(' ');
    const navigation = useNavigation();
    const count = (
        <AppText variant="label" ink="quiet">
            {countOf(snapshot.length, 'part')}
        </AppText>
    );
    return (
        <Section title={listName} action={count}>
            {machine !== '' && (
                <AppText variant="small" selectable>
                    {requests.forMachine(machine, serial)}
                </AppText>
            )}
            <Card flush>
                {snapshot.map(({ partId, partNumber, name, manufacturer, quantity, note }) => (
                    <ListRow
                        key={partId}
                        title={partNumber}
                        detail={compact([`${name} · ${manufacturer}`, note && `“${note}”`]).join('\n')}
                        trailing={
                            <AppText variant="strong" tabular>
                                {requests.times(quantity)}
                            </AppText>
                        }
                        onPress={() => navigation.navigate('Part', { id: partId })}
                    >
                        {withdrawnPartIds?.includes(partId) && (
                            <Tag icon="ban" tone="warning" text={requests.notSupplied} />
                        )}
                    </ListRow>
                ))}
            </Card>
        </Section>
    );
}

/** What the customer sent. */
export function RequestContents({ request }: { request: SupplierRequest }): ReactElement {
    return request.kind === 'quote' ? <QuoteContents request={request} /> : <PartIdContents request={request} />;
}

const styles = StyleSheet.create({
    facts: { alignItems: 'flex-start' },
    fact: { minWidth: '45%', flexShrink: 1 }
});
