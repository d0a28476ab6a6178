import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { space } from '../../constants/theme';
import type { UnsentListEdit } from '../../hooks/lists/useLists';
import { lists } from '../../i18n/lists';
import { AppText } from '../AppText';
import { Column } from '../Stack';
import { UnsentWriteNotice } from '../UnsentWriteNotice';

/** The oldest edit that the server refused. It names its list, which may no longer exist. */
export function RefusedEdit({ unsent }: { unsent: UnsentListEdit[] }): ReactElement | null {
    const write = unsent.find(({ refusal }) => refusal);
    if (!write) return null;
    return (
        <Column gap="xs" style={styles.notice}>
            <AppText variant="label">{lists.changeTo(write.payload.listName)}</AppText>
            <UnsentWriteNotice write={write} />
        </Column>
    );
}

const styles = StyleSheet.create({
    notice: { paddingHorizontal: space.md, paddingVertical: space.sm }
});
