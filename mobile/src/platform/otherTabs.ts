import noop from 'lodash/noop';

/** Calls back when another browser tab stores or removes a key. A phone runs the app only once. */
export const onOtherTabStorage: (listener: (change: { key: string; isRemoved: boolean }) => void) => void = noop;
