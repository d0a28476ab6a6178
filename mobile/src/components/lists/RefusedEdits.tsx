import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { space } from '../../constants/theme';
import type { ListsRead } from '../../hooks/lists/useLists';
import { lists } from '../../i18n/lists';
import { refusalsOfLists } from '../../services/lists/listRefusals';
import { AppText } from '../AppText';
import { Column } from '../Stack';
import { UnsentWriteNotice } from '../UnsentWriteNotice';

/** The oldest refusal, of one list or of any. The next takes its place once it is settled. */
export function RefusedEdits({ read, listId }: { read: ListsRead; listId?: string }): ReactElement | null {
    const unsent = read.unsent.filter(({ payload }) => !listId || payload.listId === listId);
    const [refusal, ...others] = refusalsOfLists(read.data ?? [], unsent);
    if (!refusal) return null;
    const [write, ...alike] = refusal.writes;
    return (
        <Column gap="xs" style={styles.notice}>
            <AppText variant="label">{refusal.title}</AppText>
            <UnsentWriteNotice
                write={write}
                alike={alike}
                {...(write?.payload.type === 'create' && lists.refusedList)}
            />
            {others.length > 0 && (
                <AppText variant="caption" ink="quiet">
                    {lists.moreRefused(others.length)}
                </AppText>
            )}
        </Column>
    );
}

const styles = StyleSheet.create({
    notice: { paddingHorizontal: space.md, paddingVertical: space.sm }
});
