import type { ReactElement } from 'react';

import { common } from '../i18n/common';
import { IconButton } from './IconButton';
import { InputBox, type InputBoxProps } from './InputBox';

export interface FilterBoxProps extends InputBoxProps {
    value: string;
    onChangeText(text: string): void;
}

/** For searching and filtering. Nothing is auto-corrected, since part numbers are not words. */
export function FilterBox({ trailing, ...props }: FilterBoxProps): ReactElement {
    const clear = (
        <IconButton
            icon="close-circle"
            label={common.clear}
            ink="quiet"
            fill="transparent"
            onPress={() => props.onChangeText('')}
        />
    );
    return (
        <InputBox
            icon="search-outline"
            placeholder={props.label}
            autoCapitalize="none"
            autoCorrect={false}
            spellCheck={false}
            enterKeyHint="search"
            maxLength={100}
            {...props}
            trailing={
                <>
                    {props.value !== '' && clear}
                    {trailing}
                </>
            }
        />
    );
}
