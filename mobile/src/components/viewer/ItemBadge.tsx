import type { ReactElement } from 'react';
import { View } from 'react-native';

import { radius, space } from '../../constants/theme';
import { themedStyles } from '../../hooks/usePalette';
import type { PagePart } from '../../utils/pageParts';
import { AppText } from '../AppText';

const SIDE = 34;

/** A part's item number, in a balloon as on its drawing. Nothing when its table has no items. */
export function ItemBadge({ entry: { row } }: { entry: PagePart }): ReactElement | null {
    const styles = useStyles();
    if (!row?.label || row.label === row.printedNumber) return null;
    return (
        <View style={styles.balloon}>
            <AppText variant="label" ink="brand" tabular>
                {row.label}
            </AppText>
        </View>
    );
}

const useStyles = themedStyles((palette) => ({
    balloon: {
        minWidth: SIDE,
        minHeight: SIDE,
        alignItems: 'center',
        justifyContent: 'center',
        paddingHorizontal: space.xs,
        borderRadius: radius.pill,
        borderWidth: 1.5,
        borderColor: palette.brand,
        backgroundColor: palette.brandTint
    }
}));
