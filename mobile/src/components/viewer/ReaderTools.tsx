import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { TOUCH_TARGET } from '../../constants/theme';
import type { ManualReader } from '../../hooks/viewer/useManualReader';
import { viewer } from '../../i18n/viewer';
import { AppText } from '../AppText';
import { Icon, type IconName } from '../Icon';
import { IconButton } from '../IconButton';
import { Row } from '../Stack';
import { Touchable } from '../Touchable';

interface Tool {
    icon: IconName;
    label: string;
    isOn?: boolean;
    onPress(): void;
}

export function ReaderTools({ reader, iconsOnly }: { reader: ManualReader; iconsOnly?: boolean }): ReactElement {
    const { page, find } = reader;
    const isBookmarked = reader.bookmarks.includes(page);
    const tools: Tool[] = [
        { icon: 'list-outline', label: viewer.contents, onPress: () => reader.showSheet('contents') },
        {
            icon: 'search-outline',
            label: viewer.find,
            isOn: find.isOpen,
            onPress: find.isOpen ? find.close : find.open
        },
        {
            icon: isBookmarked ? 'bookmark' : 'bookmark-outline',
            label: isBookmarked ? viewer.bookmarked : viewer.bookmark,
            isOn: isBookmarked,
            onPress: () => reader.toggleBookmark(page)
        },
        { icon: 'share-outline', label: viewer.share, onPress: reader.share }
    ];
    return (
        <Row gap="none">
            {tools.map(({ icon, label, isOn, onPress }, index) => {
                const ink = isOn ? 'brand' : 'text';
                return iconsOnly ? (
                    <IconButton key={index} icon={icon} label={label} ink={ink} onPress={onPress} />
                ) : (
                    <Touchable key={index} label={label} onPress={onPress} style={styles.tool}>
                        <Icon name={icon} ink={ink} />
                        <AppText
                            variant="tag"
                            ink={isOn ? 'brand' : 'quiet'}
                            maxFontSizeMultiplier={1.2}
                            numberOfLines={1}
                        >
                            {label}
                        </AppText>
                    </Touchable>
                );
            })}
        </Row>
    );
}

const styles = StyleSheet.create({
    tool: { flexGrow: 1, minHeight: TOUCH_TARGET, alignItems: 'center', justifyContent: 'center', gap: 2 }
});
