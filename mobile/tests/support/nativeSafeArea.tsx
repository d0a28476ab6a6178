// The native view of a SafeAreaProvider, on a phone with a notch and a home bar.
import { useEffect } from 'react';
import { View } from 'react-native';

export const STATUS_BAR = 59;

const METRICS = {
    frame: { x: 0, y: 0, width: 393, height: 852 },
    insets: { top: STATUS_BAR, bottom: 34, left: 0, right: 0 }
};

export function NativeSafeAreaProvider({ onInsetsChange, ...props }: any) {
    useEffect(() => onInsetsChange({ nativeEvent: METRICS }), [onInsetsChange]);
    return <View {...props} />;
}
