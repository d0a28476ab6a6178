import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { space } from '../../constants/theme';
import { useTypists } from '../../hooks/chat/useChatClient';
import { chat } from '../../i18n/chat';
import { AppText } from '../AppText';

/** It keeps its line while nobody types, so that the messages do not move. */
export function TypingLine({ channelId }: { channelId: string }): ReactElement {
    const names = useTypists(channelId).map(({ name }) => name);
    return (
        <AppText variant="caption" ink="brand" numberOfLines={1} aria-live="polite" style={styles.line}>
            {names.length > 0 ? chat.typing(names) : '\u00a0'}
        </AppText>
    );
}

const styles = StyleSheet.create({ line: { paddingHorizontal: space.md, flexShrink: 0 } });
