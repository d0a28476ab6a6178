import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { CONTENT_WIDTH, space } from '../constants/theme';
import { themedStyles } from '../hooks/usePalette';
import { usePullToRefresh } from '../hooks/usePullToRefresh';
import type { Read } from '../hooks/useRead';
import { useScreenInsets } from '../hooks/useScreenInsets';
import { common } from '../i18n/common';
import { FormScrollView } from '../platform/FormScrollView';
import { host } from '../platform/host';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { type LabelledRead, OfflineLabel } from './ReadView';
import { Column, Row } from './Stack';
import { Tag } from './Tag';

export interface ScreenProps {
    title: string;
    subtitle?: string;
    /** A tab has a large title and no back button. */
    tab?: boolean;
    /** Icon buttons at the end of the header. */
    actions?: ReactNode;
    /** In place of the title, such as a search box. */
    headerContent?: ReactNode;
    /** Gives the offline label, the sign of searching, and refreshing. */
    read?: LabelledRead & Pick<Read<unknown>, 'refresh'>;
    /** Pads and scrolls the content, clear of the keyboard. Leave it out around a list. */
    scroll?: boolean;
    /** The whole window on a desk, not one column. */
    wide?: boolean;
    /** Stays at the bottom. */
    footer?: ReactNode;
    children?: ReactNode;
}

// The header never scrolls away, so it grows less than the content, as the platforms' own bars do.
const HEADER_TEXT = { numberOfLines: 2, maxFontSizeMultiplier: 1.5 };

function ScreenHeader({ title, subtitle, tab, actions, headerContent, read }: ScreenProps): ReactElement {
    const styles = useStyles();
    const navigation = useNavigation();
    return (
        <Row gap="xs" style={[styles.header, tab && styles.tabHeader]}>
            {!tab && <IconButton icon="arrow-back" label={common.back} onPress={navigation.goBack} />}
            <Column gap="none" grow style={styles.titles}>
                {headerContent ?? (
                    <AppText variant={tab ? 'title' : 'subheading'} role="heading" aria-level={1} {...HEADER_TEXT}>
                        {title}
                    </AppText>
                )}
                {Boolean(subtitle) && (
                    <AppText variant={tab ? 'small' : 'caption'} ink="quiet" {...HEADER_TEXT}>
                        {subtitle}
                    </AppText>
                )}
            </Column>
            {read && !host.canPullToRefresh && !headerContent && (
                <IconButton icon="refresh" label={common.refresh} onPress={() => void read.refresh()} />
            )}
            {actions}
        </Row>
    );
}

export function Screen(props: ScreenProps): ReactElement {
    const { tab, read, scroll, wide, footer, children } = props;
    const styles = useStyles();
    const { top, bottom, left, right } = useScreenInsets();
    const refreshControl = usePullToRefresh(read?.refresh);
    return (
        <View
            style={[
                styles.page,
                { paddingTop: top, paddingBottom: tab ? 0 : bottom, paddingLeft: left, paddingRight: right }
            ]}
        >
            <View style={[styles.column, !wide && styles.narrow]}>
                <ScreenHeader {...props} />
                {read?.isUnconfirmed && (
                    <View style={styles.offlineLabel}>
                        <OfflineLabel read={read} />
                    </View>
                )}
                {scroll ? (
                    <FormScrollView
                        bottomOffset={space.xxl}
                        keyboardShouldPersistTaps="handled"
                        refreshControl={refreshControl}
                        contentContainerStyle={styles.content}
                        tabIndex={0}
                    >
                        {children}
                    </FormScrollView>
                ) : (
                    <View style={[styles.fill, read?.isSearching && styles.outdated]}>{children}</View>
                )}
                {read?.isSearching && (
                    <View role="status" style={styles.searching}>
                        <Tag icon="search-outline" tone="brand" text={common.searching} />
                    </View>
                )}
                {footer && <Column style={styles.footer}>{footer}</Column>}
            </View>
        </View>
    );
}

const useStyles = themedStyles((palette) => ({
    page: { flex: 1, alignItems: 'center', backgroundColor: palette.page },
    column: { flex: 1, width: '100%' },
    narrow: { maxWidth: CONTENT_WIDTH },
    fill: { flex: 1 },
    header: { minHeight: 60, paddingHorizontal: space.md - space.xs, paddingVertical: space.xs },
    tabHeader: { paddingTop: space.md, paddingBottom: space.sm },
    titles: { paddingHorizontal: space.xs },
    outdated: { opacity: 0.45 },
    searching: { position: 'absolute', top: '30%', alignSelf: 'center', pointerEvents: 'none' },
    offlineLabel: { paddingHorizontal: space.md, paddingBottom: space.sm },
    content: { padding: space.md, paddingTop: space.sm, paddingBottom: space.xl, gap: space.md },
    footer: { padding: space.md, paddingVertical: space.md - space.xs, borderTopWidth: 1, borderColor: palette.border }
}));
