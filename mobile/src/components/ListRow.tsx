import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, Switch, View } from 'react-native';

import { space, type Tone, TOUCH_TARGET } from '../constants/theme';
import { useIsTextLarge } from '../hooks/useIsTextLarge';
import { usePalette } from '../hooks/usePalette';
import { AppText } from './AppText';
import { Icon, IconDisc, type IconName } from './Icon';
import { Column } from './Stack';
import { Touchable, type TouchableProps } from './Touchable';

export interface ListRowProps extends TouchableProps {
    title: string;
    detail?: string;
    icon?: IconName;
    tone?: Tone;
    leading?: ReactNode;
    /** In place of the chevron. */
    trailing?: ReactNode;
}

function RowIcon(props: { name: IconName; tone?: Tone }): ReactElement | null {
    return useIsTextLarge() ? null : <IconDisc size={40} {...props} />;
}

/** A row in a flush `Card` or a `Sheet`. Children go beneath its words. */
export function ListRow({
    title,
    detail,
    icon,
    tone,
    leading,
    trailing,
    style,
    children,
    ...props
}: ListRowProps): ReactElement {
    const content = (
        <>
            {icon ? <RowIcon name={icon} tone={tone} /> : leading}
            <Column gap="none" grow>
                <AppText variant="strong" ink={tone === 'danger' ? 'danger' : 'text'}>
                    {title}
                </AppText>
                {Boolean(detail) && (
                    <AppText variant="small" ink="quiet">
                        {detail}
                    </AppText>
                )}
                {children}
            </Column>
            {trailing ?? (props.onPress && <Icon name="chevron-forward" size={18} ink="quiet" />)}
        </>
    );
    if (!props.onPress) return <View style={[styles.row, style]}>{content}</View>;
    return (
        <Touchable style={[styles.row, style]} {...props}>
            {content}
        </Touchable>
    );
}

export interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'detail' | 'icon' | 'disabled' | 'style'> {
    value: boolean;
    onChange(value: boolean): void;
}

export function SwitchRow({ value, onChange, disabled, ...row }: SwitchRowProps): ReactElement {
    const palette = usePalette();
    // react-native-web colours the thumb of a switch that is on by a property of its own.
    const thumb = { thumbColor: palette.paper, activeThumbColor: palette.paper };
    const toggle = (
        <Switch
            aria-label={row.title}
            value={value}
            onValueChange={onChange}
            disabled={Boolean(disabled)}
            trackColor={{ false: palette.outline, true: palette.brand }}
            {...thumb}
        />
    );
    return <ListRow {...row} trailing={toggle} />;
}

const styles = StyleSheet.create({
    row: {
        minHeight: TOUCH_TARGET + space.sm,
        flexDirection: 'row',
        alignItems: 'center',
        gap: space.md - space.xs,
        paddingHorizontal: space.md,
        paddingVertical: space.sm
    }
});
