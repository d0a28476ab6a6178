import type { ReactElement } from 'react';
import { View } from 'react-native';

import { font, radius } from '../../constants/theme';
import { themedStyles } from '../../hooks/usePalette';
import { monogramOf } from '../../utils/manufacturerRows';
import { AppText } from '../AppText';
import { CataloguePicture } from './CataloguePicture';

const SIZE = 44;

export function ManufacturerLogo({ name, logoUrl }: { name: string; logoUrl?: string | null }): ReactElement {
    const styles = useStyles();
    if (logoUrl) return <CataloguePicture url={logoUrl} size={SIZE} icon="business-outline" />;
    return (
        <View aria-hidden style={styles.tile}>
            <AppText ink="brand" allowFontScaling={false} style={styles.letters}>
                {monogramOf(name)}
            </AppText>
        </View>
    );
}

const useStyles = themedStyles((palette) => ({
    tile: {
        width: SIZE,
        height: SIZE,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radius.md,
        backgroundColor: palette.brandTint
    },
    letters: { fontFamily: font.bold, fontSize: 16, lineHeight: 22 }
}));
