import { listMyRequests, type RequestSummary } from '@contract/requests.contract';
import type { ReactElement } from 'react';

import { CardList } from '../../components/CardList';
import { IconButton } from '../../components/IconButton';
import { ReadView } from '../../components/ReadView';
import { RequestCard } from '../../components/requests/RequestCard';
import { UnsentRequestCard } from '../../components/requests/UnsentRequestCard';
import { Screen } from '../../components/Screen';
import { StateMessage } from '../../components/StateMessage';
import { useKeptFresh } from '../../hooks/requests/useRequest';
import { type UnsentRequest, useUnsentRequests } from '../../hooks/requests/useUnsentRequests';
import { usePagedRead } from '../../hooks/useRead';
import { requests } from '../../i18n/requests';
import type { ScreenProps } from '../../navigation/params';

export function MyRequestsScreen({ navigation }: ScreenProps<'MyRequests'>): ReactElement {
    const unsent = useUnsentRequests();
    // What waits on this device is shown even when the rest cannot be loaded.
    const fallback = unsent.length > 0 ? [] : undefined;
    const read = usePagedRead(listMyRequests, { query: {} }, { ...useKeptFresh(), fallback });
    const identify = { title: requests.identifyAPart, onPress: () => navigation.navigate('PartsId') };
    const add = (
        <IconButton icon="add" label={identify.title} ink="onBrand" fill="brandFill" onPress={identify.onPress} />
    );

    const renderItem = ({ item }: { item: UnsentRequest | RequestSummary }): ReactElement =>
        'write' in item ? (
            <UnsentRequestCard request={item} />
        ) : (
            <RequestCard request={item} onPress={() => navigation.navigate('Request', { id: item.id })} />
        );

    return (
        <Screen title={requests.mine} read={read} actions={add}>
            <ReadView read={read}>
                {(sent) => (
                    <CardList
                        data={[...unsent, ...sent]}
                        read={read}
                        keyExtractor={(item) => ('write' in item ? item.write.id : item.id)}
                        renderItem={renderItem}
                        ListEmptyComponent={
                            <StateMessage
                                icon="file-tray-outline"
                                title={requests.noneYet}
                                hint={requests.noneYetHint}
                                action={identify}
                            />
                        }
                    />
                )}
            </ReadView>
        </Screen>
    );
}
