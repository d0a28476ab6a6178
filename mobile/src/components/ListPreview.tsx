import type { FlashListProps } from '@shopify/flash-list';
import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

/** A list's header and rows as a plain stack, for a slow phone to show in half the time that a FlashList takes to start. */
export function ListPreview<Item>(
    list: FlashListProps<Item> & { ListHeaderComponent?: ReactElement | null }
): ReactElement {
    const { data, renderItem, contentContainerStyle, ListHeaderComponent, ItemSeparatorComponent: Gap } = list;
    return (
        // The list replaces it within a few frames, which would lose a touch or a screen reader's place.
        <View aria-hidden style={[styles.inert, contentContainerStyle]}>
            {ListHeaderComponent}
            {data?.map((item, index) => (
                <Fragment key={index}>
                    {Gap && index > 0 && <Gap />}
                    {renderItem?.({ item, index, target: 'Cell' })}
                </Fragment>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({ inert: { flex: 1, overflow: 'hidden', pointerEvents: 'none' } });
