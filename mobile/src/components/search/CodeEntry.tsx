import { MAX_SCAN_LENGTH } from '@contract/search.contract';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import type { TextInput } from 'react-native';

import { scanner } from '../../i18n/scanner';
import { FilterBox } from '../FilterBox';
import { IconButton } from '../IconButton';

export interface CodeEntryProps {
    /** Nothing covers it, so it should have the focus. */
    isListening: boolean;
    onCode(code: string): void;
}

/** A Bluetooth scanner types into whatever has the focus, so this holds it, and raises the keyboard only when touched. */
export function CodeEntry({ isListening, onCode }: CodeEntryProps): ReactElement {
    const input = useRef<TextInput>(null);
    const [text, setText] = useState('');
    const [wantsKeyboard, setWantsKeyboard] = useState(false);

    useEffect(() => {
        if (isListening) input.current?.focus();
        else input.current?.blur();
    }, [isListening]);

    function submit(entered: string): void {
        if (!entered.trim()) return;
        setText('');
        setWantsKeyboard(false);
        onCode(entered.trim());
    }

    const lookUp = (
        <IconButton
            icon="arrow-forward"
            label={scanner.lookUp}
            ink="onBrand"
            fill="brandFill"
            onPress={() => submit(text)}
        />
    );
    return (
        <FilterBox
            ref={input}
            label={scanner.field}
            icon="keypad-outline"
            maxLength={MAX_SCAN_LENGTH}
            value={text}
            onChangeText={setText}
            showSoftInputOnFocus={wantsKeyboard}
            onTouchStart={() => setWantsKeyboard(true)}
            // A scanner's Enter can come before its last characters have been rendered.
            onSubmitEditing={({ nativeEvent }) => submit(nativeEvent.text)}
            blurOnSubmit={false}
            trailing={text.trim() !== '' && lookUp}
        />
    );
}
