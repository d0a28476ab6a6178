import { type ReactElement, useState } from 'react';

import { CardList } from '../../components/CardList';
import { IconButton } from '../../components/IconButton';
import { ListCard } from '../../components/lists/ListCard';
import { NewListSheet } from '../../components/lists/NewListSheet';
import { RefusedEdits } from '../../components/lists/RefusedEdits';
import { ReadView } from '../../components/ReadView';
import { Screen } from '../../components/Screen';
import { StateMessage } from '../../components/StateMessage';
import { useLists } from '../../hooks/lists/useLists';
import { lists } from '../../i18n/lists';

export function MyListsScreen(): ReactElement {
    const read = useLists();
    const [isNaming, setIsNaming] = useState(false);
    const startList = (): void => setIsNaming(true);

    return (
        <Screen
            tab
            title={lists.title}
            subtitle={lists.subtitle}
            read={read}
            actions={<IconButton icon="add" label={lists.newList} ink="onBrand" fill="brandFill" onPress={startList} />}
        >
            <RefusedEdits read={read} />
            <ReadView read={read}>
                {(all) => (
                    <CardList
                        read={read}
                        data={all}
                        keyExtractor={({ id }) => id}
                        renderItem={({ item }) => <ListCard list={item} isWaiting={read.isWaiting(item.id)} />}
                        ListEmptyComponent={
                            <StateMessage
                                icon="list"
                                title={lists.none}
                                hint={lists.noneHint}
                                action={{ title: lists.first, icon: 'add', onPress: startList }}
                            />
                        }
                    />
                )}
            </ReadView>
            <NewListSheet visible={isNaming} onClose={() => setIsNaming(false)} />
        </Screen>
    );
}
