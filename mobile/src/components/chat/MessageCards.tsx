import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { radius, space } from '../../constants/theme';
import type { Attachment } from '../../hooks/chat/useComposer';
import { themedStyles } from '../../hooks/usePalette';
import { chat } from '../../i18n/chat';
import { PartCard } from '../catalogue/PartCard';
import { ListRow } from '../ListRow';

/** What a message shares from the catalogue. Each card opens its screen, and a manual opens at its page. */
export function MessageCards({ part, model, serial, manual, manualSha256, page }: Attachment): ReactElement {
    const styles = useStyles();
    const navigation = useNavigation();
    return (
        <>
            {part && (
                <View style={styles.width}>
                    <PartCard part={part} />
                </View>
            )}
            {model && (
                <ListRow
                    icon="hardware-chip-outline"
                    title={model.name}
                    detail={chat.model(model.manufacturer.name, serial)}
                    style={[styles.width, styles.card]}
                    onPress={() => navigation.navigate('Model', { id: model.id })}
                />
            )}
            {manual && (
                <ListRow
                    icon="book-outline"
                    title={manual.title}
                    detail={chat.manual(manual.manufacturer.name, page)}
                    style={[styles.width, styles.card]}
                    onPress={() =>
                        navigation.navigate('Manual', {
                            id: manual.id,
                            page: page ?? undefined,
                            revision: manualSha256 ?? undefined
                        })
                    }
                />
            )}
        </>
    );
}

const useStyles = themedStyles((palette) => ({
    width: { width: 340, maxWidth: '88%' },
    card: {
        paddingHorizontal: space.md - space.xs,
        paddingVertical: space.md - space.xs,
        borderRadius: radius.lg,
        backgroundColor: palette.card,
        boxShadow: palette.shadow
    }
}));
