import { getInboxCounts, INBOX_VIEWS, type InboxView } from '@contract/inbox.contract';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '../../constants/theme';
import { useInbox } from '../../hooks/chat/useInbox';
import { confirmAway, useIsAway } from '../../hooks/chat/useTeam';
import { useRead } from '../../hooks/useRead';
import { inbox } from '../../i18n/inbox';
import { CardList } from '../CardList';
import { Chip, ChipRow } from '../Chip';
import { FilterBox } from '../FilterBox';
import { IconButton } from '../IconButton';
import { ReadView } from '../ReadView';
import { Screen } from '../Screen';
import { SkeletonCards } from '../Skeleton';
import { StateMessage } from '../StateMessage';
import { InboxFilters } from './InboxFilters';
import { InboxNotices } from './InboxNotices';
import { InboxRow } from './InboxRow';

export interface InboxListProps {
    tab?: boolean;
    openId?: string;
    onOpen(channelId: string): void;
}

export function InboxList({ tab, openId, onOpen }: InboxListProps): ReactElement {
    const { view, setView, search, setSearch, filter, setFilter, entries } = useInbox();
    const away = !useIsAway() && (
        <IconButton icon="moon-outline" label={inbox.goAway} onPress={() => void confirmAway()} />
    );
    const counts = useRead(getInboxCounts, {}).data;
    const nameOf = (shown: InboxView): string =>
        shown === 'mine' && counts?.mine ? `${inbox.views.mine} ${counts.mine}` : inbox.views[shown];
    const empty = search.trim() ? (
        <StateMessage icon="search-outline" tone="quiet" {...inbox.noMatch} />
    ) : (
        <StateMessage
            icon="file-tray-outline"
            {...(filter.holder || filter.label ? inbox.noneFiltered : inbox.empty[view])}
        />
    );

    return (
        <Screen
            tab={tab}
            title={inbox.title}
            subtitle={counts && inbox.subtitle(counts.needsReply)}
            read={entries}
            actions={away}
        >
            <InboxNotices onOpen={onOpen} />
            <View style={styles.search}>
                <FilterBox label={inbox.search} value={search} onChangeText={setSearch} />
            </View>
            <ChipRow>
                {INBOX_VIEWS.map((each) => (
                    <Chip key={each} text={nameOf(each)} selected={each === view} onPress={() => setView(each)} />
                ))}
            </ChipRow>
            <InboxFilters filter={filter} setFilter={setFilter} />
            <ReadView read={entries} skeleton={<SkeletonCards picture={44} />}>
                {(items) => (
                    <CardList
                        key={`${view} ${filter.holder} ${filter.label}`}
                        read={entries}
                        data={items}
                        keyExtractor={({ id }) => id}
                        ListEmptyComponent={empty}
                        renderItem={({ item }) => (
                            <InboxRow entry={item} isOpen={item.id === openId} onPress={() => onOpen(item.id)} />
                        )}
                    />
                )}
            </ReadView>
        </Screen>
    );
}

const styles = StyleSheet.create({ search: { paddingHorizontal: space.md, paddingBottom: space.xs } });
