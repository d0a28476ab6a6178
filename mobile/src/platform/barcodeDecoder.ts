import noop from 'lodash/noop';
import { Platform } from 'react-native';

export const barcodeDecoder = {
    /** The phone has its own. */
    prepare: noop as () => void,
    readsOnlyQrFromPictures: Platform.OS === 'ios'
};
