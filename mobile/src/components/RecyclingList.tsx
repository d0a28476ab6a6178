import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, type Ref, useLayoutEffect, useRef } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

export interface RecyclingListProps<Item> extends FlashListProps<Item> {
    ref?: Ref<FlashListRef<Item>>;
}

/**
 * A row's size is reported late, and FlashList 2.0 throws if the list has become shorter meanwhile. So the report goes
 * to the row that the cell now holds, or nowhere.
 */
export function ListCell({ onLayout, ...props }: ViewProps & { ref?: Ref<View> }): ReactElement {
    const report = useRef(onLayout);
    useLayoutEffect(() => {
        report.current = onLayout;
        return () => void (report.current = undefined);
    }, [onLayout]);
    return <View {...props} onLayout={(event) => report.current?.(event)} />;
}

/**
 * Every FlashList is drawn through this. On a phone it takes its own place in its parent off every row's, so that jumps
 * and stuck headings are out by the height of whatever stands above it. In a view of its own, nothing does.
 */
export function RecyclingList<Item>(props: RecyclingListProps<Item>): ReactElement {
    return (
        <View style={styles.fill}>
            <FlashList CellRendererComponent={ListCell} {...props} />
        </View>
    );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
