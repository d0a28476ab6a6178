import { type ReactElement, type ReactNode, type Ref, useImperativeHandle, useRef, useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';

import { radius, space } from '../constants/theme';
import { useAutoFocus } from '../hooks/useAutoFocus';
import { themedStyles, usePalette } from '../hooks/usePalette';
import { textStyles } from './AppText';
import { Icon, type IconName } from './Icon';

export interface InputBoxProps extends TextInputProps {
    label: string;
    icon?: IconName;
    trailing?: ReactNode;
    invalid?: boolean;
    ref?: Ref<TextInput>;
}

/** The bare box that `TextField` and `FilterBox` share. Its label is for screen readers. */
export function InputBox({
    label,
    icon,
    trailing,
    invalid,
    style,
    onFocus,
    onBlur,
    ref,
    ...props
}: InputBoxProps): ReactElement {
    const styles = useStyles();
    const palette = usePalette();
    const [isFocused, setIsFocused] = useState(false);
    const input = useRef<TextInput>(null);
    useImperativeHandle(ref, () => input.current as TextInput, []);
    const autoFocus = useAutoFocus(input, props.autoFocus);
    return (
        <View style={[styles.box, isFocused && styles.focused, invalid && styles.invalid]}>
            {icon && <Icon name={icon} size={20} ink="quiet" />}
            <TextInput
                aria-label={label}
                aria-invalid={invalid}
                placeholderTextColor={palette.quiet}
                maxFontSizeMultiplier={2}
                {...props}
                ref={input}
                autoFocus={autoFocus}
                style={[styles.input, props.multiline && styles.multiline, style]}
                onFocus={(event) => {
                    setIsFocused(true);
                    onFocus?.(event);
                }}
                onBlur={(event) => {
                    setIsFocused(false);
                    onBlur?.(event);
                }}
            />
            {trailing}
        </View>
    );
}

// No line height: iOS would set a single line of input off centre.
const { fontFamily, fontSize } = textStyles.body;

const useStyles = themedStyles((palette) => ({
    box: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: space.sm,
        paddingLeft: space.md,
        paddingRight: space.xs,
        borderRadius: radius.md,
        borderWidth: 1.5,
        borderColor: palette.border,
        backgroundColor: palette.card
    },
    focused: { borderColor: palette.brand },
    invalid: { borderColor: palette.danger },
    input: {
        flex: 1,
        minWidth: 0,
        minHeight: 53,
        fontFamily,
        fontSize,
        color: palette.text,
        outlineWidth: 0,
        outlineStyle: 'solid'
    },
    multiline: { minHeight: 104, paddingVertical: space.md, textAlignVertical: 'top' }
}));
