import noop from 'lodash/noop';

/** The phone has its own. */
export const prepareBarcodeDecoder: () => void = noop;
