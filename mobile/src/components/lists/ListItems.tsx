import type { ListItem, PartsList } from '@contract/lists.contract';
import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement, useCallback, useState } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { radius, space } from '../../constants/theme';
import { useDragToReorder } from '../../hooks/lists/useDragToReorder';
import { useItemActions } from '../../hooks/lists/useListActions';
import type { ListsRead } from '../../hooks/lists/useLists';
import { themedStyles } from '../../hooks/usePalette';
import { lists } from '../../i18n/lists';
import { itemFor } from '../../services/lists/listEdits';
import { AppText } from '../AppText';
import { CardList } from '../CardList';
import { StateMessage } from '../StateMessage';
import { ToastCard } from '../ToastView';
import { ItemCard, type ItemCardProps } from './ItemCard';
import { type ItemField, ItemSheet } from './ItemSheet';
import { SwipeToRemove } from './SwipeToRemove';

const ItemRow = memo(function ItemRow({ isLifted, ...card }: ItemCardProps & { isLifted: boolean }): ReactElement {
    const styles = useStyles();
    // The key stops a recycled row from keeping another item's swipe.
    return (
        <View style={isLifted && styles.vacated}>
            <SwipeToRemove key={card.item.partId} onRemove={() => card.actions.remove(card.item)}>
                <ItemCard {...card} />
            </SwipeToRemove>
        </View>
    );
});

export function ListItems({ list, read }: { list: PartsList; read: ListsRead }): ReactElement {
    const styles = useStyles();
    const navigation = useNavigation();
    const { actions, undo } = useItemActions(list);
    const { listRef, items, dragged, top, events } = useDragToReorder(list.items, actions.change);
    const underFinger = useAnimatedStyle(() => ({ transform: [{ translateY: top.value }] }));
    const [editing, setEditing] = useState<{ partId: string; field?: ItemField }>();
    const onEdit = useCallback(({ partId }: ListItem, field?: ItemField) => setEditing({ partId, field }), []);
    const edited = editing && itemFor(list, editing.partId);
    const card = { actions, drag: events, onEdit };
    const findParts = {
        title: lists.findParts,
        icon: 'search',
        look: 'secondary',
        onPress: () => navigation.navigate('Search')
    } as const;

    return (
        <View style={styles.window}>
            <CardList
                ref={listRef}
                read={read}
                data={items}
                keyExtractor={({ partId }) => partId}
                renderItem={({ item }) => <ItemRow item={item} isLifted={item === dragged} {...card} />}
                ListEmptyComponent={
                    <StateMessage icon="cube-outline" title={lists.empty} hint={lists.emptyHint} action={findParts} />
                }
                ListFooterComponent={
                    items.length > 1 ? (
                        <AppText variant="caption" ink="quiet" centred style={styles.hint}>
                            {lists.gestureHint}
                        </AppText>
                    ) : null
                }
            />
            {/* In room of its own, since a toast would cover an item. */}
            {undo && (
                <View style={styles.undo}>
                    <ToastCard {...undo} />
                </View>
            )}
            {dragged && (
                <Animated.View aria-hidden style={[styles.lifted, underFinger]}>
                    <ItemCard item={dragged} {...card} />
                </Animated.View>
            )}
            {edited && (
                <ItemSheet
                    item={edited}
                    itemCount={list.itemCount}
                    focus={editing.field}
                    actions={actions}
                    onClose={() => setEditing(undefined)}
                />
            )}
        </View>
    );
}

const useStyles = themedStyles((palette) => ({
    window: { flex: 1, overflow: 'hidden' },
    undo: { alignItems: 'center', paddingHorizontal: space.md, paddingVertical: space.sm },
    vacated: { opacity: 0 },
    lifted: {
        position: 'absolute',
        top: 0,
        left: space.md,
        right: space.md,
        borderRadius: radius.lg,
        outlineWidth: 2,
        outlineStyle: 'solid',
        outlineColor: palette.brand,
        pointerEvents: 'none'
    },
    hint: { paddingTop: space.md }
}));
