import type { ReactElement } from 'react';
import { View } from 'react-native';

import { CONTENT_WIDTH, radius, space, TOUCH_TARGET } from '../../constants/theme';
import { themedStyles } from '../../hooks/usePalette';
import type { ManualReader } from '../../hooks/viewer/useManualReader';
import { drawingsCopy } from '../../i18n/drawings';
import { Button } from '../Button';
import { Card } from '../Card';
import { IconButton } from '../IconButton';
import { ListRow } from '../ListRow';
import { ItemBadge } from './ItemBadge';

/** Floats over a page that has parts. It offers their list, and names the part whose callouts are lit. */
export function PagePartsBar({ reader: { parts, showSheet } }: { reader: ManualReader }): ReactElement | null {
    const styles = useStyles();
    const { onPage, lit, light } = parts;
    if (onPage.length === 0) return null;
    const listParts = (): void => showSheet('parts');
    return (
        <View style={styles.anchor}>
            {lit ? (
                <Card flush style={styles.lit}>
                    <ListRow
                        title={lit.part?.partNumber ?? lit.row?.printedNumber ?? ''}
                        detail={lit.part?.name ?? lit.row?.description}
                        leading={<ItemBadge entry={lit} />}
                        style={styles.part}
                        onPress={() => showSheet([lit])}
                    />
                    <IconButton icon="cube-outline" label={drawingsCopy.partsOnPage} onPress={listParts} />
                    <IconButton icon="close" label={drawingsCopy.clear} onPress={() => light(undefined)} />
                </Card>
            ) : (
                <Button
                    title={drawingsCopy.countedParts(onPage.length)}
                    icon="cube-outline"
                    style={styles.pill}
                    onPress={listParts}
                />
            )}
        </View>
    );
}

const useStyles = themedStyles((palette) => ({
    anchor: {
        position: 'absolute',
        left: space.sm,
        right: space.sm,
        bottom: space.sm,
        alignItems: 'center',
        pointerEvents: 'box-none'
    },
    pill: { minHeight: TOUCH_TARGET, borderRadius: radius.pill },
    lit: {
        borderWidth: 1,
        borderColor: palette.outline,
        width: '100%',
        maxWidth: CONTENT_WIDTH,
        flexDirection: 'row',
        alignItems: 'center',
        paddingRight: space.xs
    },
    part: { flex: 1, paddingVertical: 0, paddingLeft: space.md - space.xs, paddingRight: 0 }
}));
