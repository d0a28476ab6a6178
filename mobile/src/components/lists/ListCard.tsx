import type { PartsList } from '@contract/lists.contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { space } from '../../constants/theme';
import { useRefusedQuoteListIds } from '../../hooks/lists/useLists';
import { lists } from '../../i18n/lists';
import { writes } from '../../i18n/writes';
import { formatDay } from '../../utils/format';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { CataloguePicture } from '../catalogue/CataloguePicture';
import { Column, Row } from '../Stack';
import { Tag } from '../Tag';
import { Touchable } from '../Touchable';
import { ListOptions } from './ListOptions';

const PICTURED_ITEMS = 5;

export function ListCard({ list, isWaiting }: { list: PartsList; isWaiting: boolean }): ReactElement {
    const navigation = useNavigation();
    const isQuoteRefused = useRefusedQuoteListIds().includes(list.id);
    return (
        <Card flush style={styles.card}>
            <Touchable style={styles.summary} onPress={() => navigation.navigate('List', { id: list.id })}>
                <Column gap="none">
                    <AppText variant="heading">{list.name}</AppText>
                    <AppText variant="small" ink="quiet">
                        {lists.summary(list.itemCount, formatDay(list.updatedAt))}
                    </AppText>
                </Column>
                {list.itemCount > 0 && (
                    <Row gap="xs">
                        {list.items.slice(0, PICTURED_ITEMS).map(({ part }) => (
                            <CataloguePicture key={part.id} url={part.thumbnailUrl} size={44} />
                        ))}
                    </Row>
                )}
                {isQuoteRefused && <Tag icon="alert-circle" tone="danger" text={lists.quoteRefused} />}
                {isWaiting && <Tag icon="time-outline" tone="info" text={writes.waiting} />}
            </Touchable>
            <ListOptions key={list.id} list={list} fill="transparent" />
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { flexDirection: 'row', alignItems: 'flex-start', paddingRight: space.xs },
    summary: { flex: 1, minWidth: 0, gap: space.sm, paddingLeft: space.md, paddingVertical: space.md - space.xs }
});
