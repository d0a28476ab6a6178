import clamp from 'lodash/clamp';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { radius } from '../constants/theme';
import { themedStyles } from '../hooks/usePalette';

/** `progress` runs from 0 to 1. */
export function ProgressBar({ progress, label }: { progress: number; label: string }): ReactElement {
    const styles = useStyles();
    const percent = Math.round(clamp(progress || 0, 0, 1) * 100);
    return (
        <View
            accessible
            role="progressbar"
            aria-label={label}
            aria-valuemin={0}
            aria-valuemax={100}
            aria-valuenow={percent}
            style={styles.track}
        >
            <View style={[styles.fill, { width: `${percent}%` }]} />
        </View>
    );
}

const useStyles = themedStyles((palette) => ({
    track: { height: 6, borderRadius: radius.pill, backgroundColor: palette.border, overflow: 'hidden' },
    fill: { height: '100%', backgroundColor: palette.brand }
}));
