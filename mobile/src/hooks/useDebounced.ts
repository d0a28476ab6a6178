import debounce from 'lodash/debounce';
import { useEffect, useMemo, useState } from 'react';

export function useDebounced<Value>(value: Value, delayMs: number): Value {
    const [settled, setSettled] = useState(value);
    const settle = useMemo(() => debounce(setSettled, delayMs), [delayMs]);
    useEffect(() => {
        settle(value);
        return settle.cancel;
    }, [value, settle]);
    return settled;
}
