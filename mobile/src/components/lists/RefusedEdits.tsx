import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { space } from '../../constants/theme';
import type { UnsentListEdit } from '../../hooks/lists/useLists';
import { lists } from '../../i18n/lists';
import { AppText } from '../AppText';
import { Column } from '../Stack';
import { UnsentWriteNotice } from '../UnsentWriteNotice';

/** Each names its list, which may no longer exist. */
export function RefusedEdits({ unsent }: { unsent: UnsentListEdit[] }): ReactElement[] {
    return unsent
        .filter(({ refusal }) => refusal)
        .map((write) => (
            <Column key={write.id} gap="xs" style={styles.notice}>
                <AppText variant="label">{lists.changeTo(write.payload.listName)}</AppText>
                <UnsentWriteNotice write={write} />
            </Column>
        ));
}

const styles = StyleSheet.create({
    notice: { paddingBottom: space.md }
});
