import { common } from '../i18n/common';
import { shareText } from '../platform/shareText';
import { showToast } from '../stores/overlays.store';

/** Opens the share sheet. A browser copies the text instead, and says so in the words given. */
export async function shareOrCopy(text: string, copiedMessage: string): Promise<void> {
    try {
        if ((await shareText(text)) === 'copied') showToast({ tone: 'success', message: copiedMessage });
    } catch {
        showToast({ tone: 'danger', message: common.notShared });
    }
}
