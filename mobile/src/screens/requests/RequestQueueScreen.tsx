import type { ReactElement } from 'react';

import { CardList } from '../../components/CardList';
import { ReadView } from '../../components/ReadView';
import { QueueFilters } from '../../components/requests/QueueFilters';
import { RequestCard } from '../../components/requests/RequestCard';
import { Screen } from '../../components/Screen';
import { StateMessage } from '../../components/StateMessage';
import { useRequestQueue } from '../../hooks/requests/useRequestQueue';
import { queue } from '../../i18n/requests';
import type { ScreenProps } from '../../navigation/params';

export function RequestQueueScreen({ navigation }: ScreenProps<'RequestQueue'>): ReactElement {
    const requestQueue = useRequestQueue();
    const { read, kind, status, order, q } = requestQueue;
    return (
        <Screen title={queue.title} subtitle={order === 'oldest' ? queue.oldestFirst : queue.newestFirst} read={read}>
            <QueueFilters {...requestQueue} />
            <ReadView read={read}>
                {(items) => (
                    <CardList
                        key={`${kind} ${status}`}
                        data={items}
                        read={read}
                        keyExtractor={({ id }) => id}
                        renderItem={({ item }) => (
                            <RequestCard
                                request={item}
                                showCompany
                                showHolder
                                onPress={() => navigation.navigate('RequestHandling', { id: item.id })}
                            />
                        )}
                        ListEmptyComponent={
                            q ? (
                                <StateMessage icon="search-outline" tone="quiet" {...queue.noMatch} />
                            ) : (
                                <StateMessage
                                    icon="checkmark-done-outline"
                                    title={queue.empty}
                                    hint={queue.emptyHint}
                                />
                            )
                        }
                    />
                )}
            </ReadView>
        </Screen>
    );
}
