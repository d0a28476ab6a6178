import mapValues from 'lodash/mapValues';
import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { space } from '../constants/theme';

interface StackProps extends ViewProps {
    gap?: keyof typeof space | 'none';
    /** Takes the room that its neighbours leave. */
    grow?: boolean;
}

export function Column({ gap = 'sm', grow, style, ...props }: StackProps): ReactElement {
    return <View style={[gap !== 'none' && gaps[gap], grow && styles.grow, style]} {...props} />;
}

export function Row({ wrap, style, ...props }: StackProps & { wrap?: boolean }): ReactElement {
    return <Column style={[styles.row, wrap && styles.wrap, style]} {...props} />;
}

const gaps = StyleSheet.create(mapValues(space, (gap) => ({ gap })));

const styles = StyleSheet.create({
    grow: { flex: 1, minWidth: 0 },
    row: { flexDirection: 'row', alignItems: 'center' },
    wrap: { flexWrap: 'wrap' }
});
