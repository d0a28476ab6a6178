import { type ReactElement, type Ref, useLayoutEffect, useRef } from 'react';
import { View, type ViewProps } from 'react-native';

/**
 * Every FlashList's `CellRendererComponent`. A row's size is reported late, and FlashList 2.0 throws if the list has
 * become shorter meanwhile. So the report goes to the row that the cell now holds, or nowhere.
 */
export function ListCell({ onLayout, ...props }: ViewProps & { ref?: Ref<View> }): ReactElement {
    const report = useRef(onLayout);
    useLayoutEffect(() => {
        report.current = onLayout;
        return () => void (report.current = undefined);
    }, [onLayout]);
    return <View {...props} onLayout={(event) => report.current?.(event)} />;
}
