import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { radius, space } from '../../constants/theme';
import { useBrand } from '../../hooks/useBrand';
import { themedStyles } from '../../hooks/usePalette';
import { useScreenInsets } from '../../hooks/useScreenInsets';
import { common } from '../../i18n/common';
import { FormScrollView } from '../../platform/FormScrollView';
import { AppText } from '../AppText';
import { BrandSurface } from '../BrandSurface';
import { IconButton } from '../IconButton';
import { LogoTile } from '../LogoTile';
import { Column } from '../Stack';

export function SignInCard({
    title,
    lead,
    children
}: {
    title: string;
    lead: string;
    children: ReactNode;
}): ReactElement {
    const styles = useStyles();
    const navigation = useNavigation();
    const { name } = useBrand();
    const { top, bottom } = useScreenInsets();
    return (
        <BrandSurface style={[styles.page, { paddingTop: top }]}>
            <FormScrollView
                bottomOffset={space.xxl * 2}
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={[styles.content, { paddingBottom: bottom + space.md }]}
            >
                <IconButton
                    icon="arrow-back"
                    label={common.back}
                    ink="onBrand"
                    fill="onBrandTint"
                    style={styles.back}
                    onPress={navigation.goBack}
                />
                <LogoTile size={72} />
                {name && (
                    <AppText variant="heading" ink="onBrand" centred>
                        {name}
                    </AppText>
                )}
                <View style={styles.card}>
                    <View style={styles.strip} />
                    <Column gap="md" style={styles.form}>
                        <Column gap="xs">
                            <AppText variant="title" role="heading" aria-level={1} centred>
                                {title}
                            </AppText>
                            <AppText variant="small" ink="quiet" centred>
                                {lead}
                            </AppText>
                        </Column>
                        {children}
                    </Column>
                </View>
            </FormScrollView>
        </BrandSurface>
    );
}

const useStyles = themedStyles((palette) => ({
    page: { flex: 1 },
    content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space.lg, padding: space.md },
    back: { position: 'absolute', top: space.sm, left: space.md - space.xs },
    card: { width: '100%', maxWidth: 440, borderRadius: radius.xl, overflow: 'hidden', backgroundColor: palette.card },
    strip: { height: 4, backgroundColor: palette.gold },
    form: { padding: space.lg }
}));
