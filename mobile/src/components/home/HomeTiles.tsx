import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { space } from '../../constants/theme';
import { useUnreadCount } from '../../hooks/chat/useUnreadCount';
import { useRequestsNeedAttention } from '../../hooks/requests/useUnsentRequests';
import { useIsTextLarge } from '../../hooks/useIsTextLarge';
import { useSignInGate } from '../../hooks/useSignInGate';
import { useUser } from '../../hooks/useUser';
import { home } from '../../i18n/home';
import { requests } from '../../i18n/requests';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { CountBadge } from '../CountBadge';
import { Icon, IconDisc, type IconName } from '../Icon';
import { Column, Row } from '../Stack';
import { Tag } from '../Tag';

interface TileProps {
    icon: IconName;
    words: { title: string; hint: string };
    count?: number;
    onPress(): void;
}

function Tile({ icon, words, count = 0, onPress }: TileProps): ReactElement {
    return (
        <Card style={[styles.tile, useIsTextLarge() && styles.fullWidth]} onPress={onPress}>
            <IconDisc name={icon} />
            <Column gap="none">
                <AppText variant="strong">{words.title}</AppText>
                <AppText variant="caption" ink="quiet">
                    {words.hint}
                </AppText>
            </Column>
            <CountBadge count={count} style={styles.badge} />
        </Card>
    );
}

function WideTile({
    icon,
    words,
    size,
    hasRefusal,
    onPress
}: TileProps & { size: number; hasRefusal?: boolean }): ReactElement {
    return (
        <Card style={styles.wideTile} onPress={onPress}>
            {!useIsTextLarge() && <IconDisc name={icon} size={size} />}
            <Column gap="none" grow>
                <AppText variant="subheading">{words.title}</AppText>
                <AppText variant="small" ink="quiet">
                    {words.hint}
                </AppText>
                {hasRefusal && <Tag icon="alert-circle" tone="danger" text={requests.notSent} />}
            </Column>
            <Icon name="chevron-forward" size={18} ink="quiet" />
        </Card>
    );
}

export function HomeTiles(): ReactElement {
    const { navigate } = useNavigation();
    const gate = useSignInGate();
    const user = useUser();
    const isAgent = user?.role === 'agent';
    const unreadCount = useUnreadCount();
    const hasRefusal = useRequestsNeedAttention();
    return (
        <Row wrap style={styles.grid}>
            <WideTile icon="business-outline" size={64} words={home.browse} onPress={() => navigate('Manufacturers')} />
            {isAgent ? (
                <Tile
                    icon="file-tray-full-outline"
                    words={home.requestQueue}
                    onPress={() => navigate('RequestQueue')}
                />
            ) : (
                <Tile icon="camera-outline" words={home.partsId} onPress={() => gate(() => navigate('PartsId'))} />
            )}
            <Tile icon="list-outline" words={home.lists} onPress={() => navigate('Tabs', { screen: 'Lists' })} />
            <Tile icon="book-outline" words={home.manuals} onPress={() => navigate('Tabs', { screen: 'Manuals' })} />
            <Tile
                icon="chatbubbles-outline"
                words={isAgent ? home.inbox : home.chat}
                count={unreadCount}
                onPress={() => navigate('Tabs', { screen: 'Chat' })}
            />
            {user && (!isAgent || hasRefusal) && (
                <WideTile
                    icon="receipt-outline"
                    size={44}
                    words={home.requests}
                    hasRefusal={hasRefusal}
                    onPress={() => navigate('MyRequests')}
                />
            )}
        </Row>
    );
}

const styles = StyleSheet.create({
    grid: { alignItems: 'stretch', gap: space.md - space.xs },
    tile: { flexGrow: 1, flexBasis: '40%', gap: space.sm },
    fullWidth: { flexBasis: '100%' },
    wideTile: { width: '100%', flexDirection: 'row', alignItems: 'center', gap: space.md },
    badge: { position: 'absolute', top: space.md, right: space.md }
});
