import { createContext, type RefObject, useContext, useEffect, useState } from 'react';
import type { TextInput } from 'react-native';

/** False inside a modal that is still opening. */
export const CanTakeFocus = createContext(true);

/** What to give the input as `autoFocus`. In a modal that is still opening, it is focused later instead. */
export function useAutoFocus(input: RefObject<TextInput | null>, isWanted = false): boolean {
    const canTakeFocus = useContext(CanTakeFocus);
    const [isPutOff] = useState(isWanted && !canTakeFocus);
    useEffect(() => {
        if (isPutOff && canTakeFocus) input.current?.focus();
    }, [isPutOff, canTakeFocus, input]);
    return isWanted && !isPutOff;
}
