import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { CONTENT_WIDTH, radius, space } from '../../constants/theme';
import { useBrand } from '../../hooks/useBrand';
import { useNow } from '../../hooks/useNow';
import { themedStyles } from '../../hooks/usePalette';
import { useScreenInsets } from '../../hooks/useScreenInsets';
import { useUser } from '../../hooks/useUser';
import { accounts } from '../../i18n/accounts';
import { common } from '../../i18n/common';
import { home } from '../../i18n/home';
import { AppText } from '../AppText';
import { BrandSurface } from '../BrandSurface';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { LogoTile } from '../LogoTile';
import { Column, Row } from '../Stack';
import { Touchable } from '../Touchable';

export function HomeHeader(): ReactElement {
    const styles = useStyles();
    const navigation = useNavigation();
    const user = useUser();
    const brand = useBrand();
    const greeting = home.greeting(new Date(useNow()).getHours());
    return (
        <BrandSurface style={[styles.header, { paddingTop: useScreenInsets().top }]}>
            <Column gap="md" style={styles.content}>
                <Row>
                    <LogoTile size={44} />
                    <Column gap="none" grow>
                        <AppText variant="caption" ink="onBrandQuiet" numberOfLines={2}>
                            {brand.name && user ? `${greeting}, ${user.displayName}` : greeting}
                        </AppText>
                        <AppText
                            variant="heading"
                            ink="onBrand"
                            role="heading"
                            aria-level={1}
                            numberOfLines={brand.name ? 2 : 1}
                            maxFontSizeMultiplier={1.5}
                        >
                            {brand.name ?? user?.displayName ?? common.appName}
                        </AppText>
                    </Column>
                    <IconButton
                        icon={user ? 'person' : 'person-outline'}
                        label={user ? accounts.account : accounts.signIn}
                        ink="onBrand"
                        fill="onBrandTint"
                        onPress={() => navigation.navigate(user ? 'Account' : 'SignIn')}
                    />
                </Row>
                <Row>
                    <Touchable
                        label={home.search}
                        style={[styles.control, styles.search]}
                        onPress={() => navigation.navigate('Search')}
                    >
                        <Icon name="search-outline" size={20} ink="quiet" />
                        <AppText ink="quiet" numberOfLines={1} style={styles.hint}>
                            {home.searchHint}
                        </AppText>
                    </Touchable>
                    <Touchable style={[styles.control, styles.scan]} onPress={() => navigation.navigate('Scanner')}>
                        <Icon name="barcode-outline" ink="onGold" />
                        <AppText variant="label" ink="onGold">
                            {home.scan}
                        </AppText>
                    </Touchable>
                </Row>
            </Column>
            <View style={styles.rule} />
        </BrandSurface>
    );
}

const useStyles = themedStyles((palette) => ({
    header: { borderBottomLeftRadius: radius.lg, borderBottomRightRadius: radius.lg },
    content: { width: '100%', maxWidth: CONTENT_WIDTH, alignSelf: 'center', padding: space.md },
    control: {
        minHeight: 56,
        flexDirection: 'row',
        alignItems: 'center',
        gap: space.sm - 2,
        paddingHorizontal: space.md - space.xs,
        borderRadius: radius.md
    },
    search: { flex: 1, backgroundColor: palette.card },
    hint: { flex: 1 },
    scan: { backgroundColor: palette.gold },
    rule: { height: 2, marginHorizontal: space.md, backgroundColor: palette.gold }
}));
