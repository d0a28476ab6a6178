import type * as Native from './otherTabs';

export const onOtherTabStorage: typeof Native.onOtherTabStorage = (listener) =>
    window.addEventListener('storage', ({ key, newValue }) => key && listener({ key, isRemoved: newValue === null }));
