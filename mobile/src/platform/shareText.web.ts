import { setStringAsync } from 'expo-clipboard';

import type * as native from './shareText';

export const shareText: typeof native.shareText = async (message) => {
    if (!(await setStringAsync(message))) throw new Error('The browser refused the clipboard');
    return 'copied';
};
