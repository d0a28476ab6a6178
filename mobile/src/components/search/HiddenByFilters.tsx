import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '../../constants/theme';
import { search } from '../../i18n/search';
import { Button } from '../Button';
import { Callout } from '../Callout';

/** Says that what was asked for exists, so that what a filter leaves is not taken for it. */
export function HiddenByFilters({ message, onShow }: { message: string; onShow(): void }): ReactElement {
    return (
        <View style={styles.notice}>
            <Callout tone="info" icon="funnel-outline" message={message}>
                <Button look="secondary" title={search.showHidden} onPress={onShow} />
            </Callout>
        </View>
    );
}

const styles = StyleSheet.create({ notice: { paddingHorizontal: space.md, paddingVertical: space.xs } });
