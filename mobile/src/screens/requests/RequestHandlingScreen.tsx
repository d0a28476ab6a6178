import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ReadView } from '../../components/ReadView';
import { CustomerContact } from '../../components/requests/CustomerContact';
import { HandlingForm } from '../../components/requests/HandlingForm';
import { RequestContents } from '../../components/requests/RequestContents';
import { RequestHeading } from '../../components/requests/RequestHeading';
import { Screen } from '../../components/Screen';
import { Column, Row } from '../../components/Stack';
import { useRequest } from '../../hooks/requests/useRequest';
import { queue } from '../../i18n/requests';
import type { ScreenProps } from '../../navigation/params';

export function RequestHandlingScreen({ route }: ScreenProps<'RequestHandling'>): ReactElement {
    const read = useRequest(route.params.id);
    return (
        <Screen title={queue.handling} read={read} scroll wide>
            <ReadView read={read}>
                {(request) =>
                    request.customer ? (
                        <Row gap="lg" wrap style={styles.panes}>
                            <Column gap="md" style={styles.pane}>
                                <RequestHeading request={request} />
                                <RequestContents request={request} />
                                <CustomerContact request={request} />
                            </Column>
                            <Column style={styles.pane}>
                                <HandlingForm key={request.id} request={request} />
                            </Column>
                        </Row>
                    ) : (
                        <RequestHeading request={request} hint={queue.deletedHint} />
                    )
                }
            </ReadView>
        </Screen>
    );
}

// Side by side on a desk, and one above the other on a phone.
const styles = StyleSheet.create({
    panes: { alignItems: 'flex-start' },
    pane: { flexGrow: 1, flexShrink: 1, flexBasis: 420, maxWidth: '100%' }
});
