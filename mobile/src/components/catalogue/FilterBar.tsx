import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '../../constants/theme';
import { ChipRow } from '../Chip';
import { FilterBox, type FilterBoxProps } from '../FilterBox';

/** A filter box, and a row for any chips, fixed above a list. */
export function FilterBar({ children, ...box }: FilterBoxProps & { children?: ReactNode }): ReactElement {
    const hasChips = Children.toArray(children).length > 0;
    return (
        <>
            <View style={[styles.box, !hasChips && styles.alone]}>
                <FilterBox {...box} />
            </View>
            {hasChips && <ChipRow>{children}</ChipRow>}
        </>
    );
}

const styles = StyleSheet.create({
    box: { paddingHorizontal: space.md, paddingBottom: space.xs },
    alone: { paddingBottom: space.sm }
});
