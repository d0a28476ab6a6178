import type { ReactElement } from 'react';

import { ListItems } from '../../components/lists/ListItems';
import { ListOptions } from '../../components/lists/ListOptions';
import { RefusedEdits } from '../../components/lists/RefusedEdits';
import { MachineBar } from '../../components/machines/MachineBar';
import { ReadView } from '../../components/ReadView';
import { RequestQuoteButton } from '../../components/requests/RequestQuoteButton';
import { Screen } from '../../components/Screen';
import { StateMessage } from '../../components/StateMessage';
import { useList } from '../../hooks/lists/useLists';
import { lists } from '../../i18n/lists';
import type { ScreenProps } from '../../navigation/params';

export function ListScreen({ route, navigation }: ScreenProps<'List'>): ReactElement {
    const { read, list } = useList(route.params.id);
    const showAll = {
        title: lists.title,
        onPress: () => navigation.navigate('Tabs', { screen: 'Lists' }, { pop: true })
    };
    return (
        <Screen
            title={list?.name ?? lists.list}
            subtitle={list && lists.size(list.itemCount, read.isWaiting(list.id))}
            read={read}
            actions={list && <ListOptions list={list} onDeleted={showAll.onPress} />}
            footer={list && <RequestQuoteButton list={list} />}
        >
            <MachineBar inset />
            <RefusedEdits read={read} listId={route.params.id} />
            <ReadView read={read}>
                {() =>
                    list ? (
                        <ListItems list={list} read={read} />
                    ) : (
                        <StateMessage
                            icon="list"
                            tone="quiet"
                            title={lists.gone}
                            hint={lists.goneHint}
                            action={showAll}
                        />
                    )
                }
            </ReadView>
        </Screen>
    );
}
