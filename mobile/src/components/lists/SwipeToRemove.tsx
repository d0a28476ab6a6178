import { type ReactElement, type ReactNode, useRef } from 'react';
import ReanimatedSwipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { radius, space } from '../../constants/theme';
import { themedStyles } from '../../hooks/usePalette';
import { lists } from '../../i18n/lists';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Row } from '../Stack';

const REMOVAL_DISTANCE = 110;

export function SwipeToRemove({
    onRemove,
    children
}: {
    onRemove(): Promise<void>;
    children: ReactNode;
}): ReactElement {
    const styles = useStyles();
    const swipeable = useRef<SwipeableMethods>(null);
    const renderBehind = (): ReactElement => (
        <Row aria-hidden style={styles.behind}>
            <Icon name="trash-outline" ink="danger" />
            <AppText variant="label" ink="danger">
                {lists.remove}
            </AppText>
        </Row>
    );
    return (
        <ReanimatedSwipeable
            ref={swipeable}
            containerStyle={styles.container}
            rightThreshold={REMOVAL_DISTANCE}
            dragOffsetFromRightEdge={space.lg}
            overshootRight={false}
            renderRightActions={renderBehind}
            // If the removal could not be stored, the card comes back.
            onSwipeableWillOpen={() => void onRemove().then(() => swipeable.current?.close())}
        >
            {children}
        </ReanimatedSwipeable>
    );
}

const useStyles = themedStyles((palette) => ({
    container: { overflow: 'visible' },
    behind: {
        flex: 1,
        justifyContent: 'flex-end',
        padding: space.lg,
        borderRadius: radius.lg,
        backgroundColor: palette.dangerTint
    }
}));
