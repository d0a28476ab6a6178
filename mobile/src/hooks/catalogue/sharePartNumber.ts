import type { PartSummary } from '@contract/parts.contract';

import { parts } from '../../i18n/parts';
import { shareText } from '../../platform/shareText';
import { showToast } from '../../stores/overlays.store';

export async function sharePartNumber({ partNumber, name, manufacturer }: PartSummary): Promise<void> {
    try {
        const outcome = await shareText(`${partNumber} (${manufacturer.name}, ${name})`);
        if (outcome === 'copied') showToast({ tone: 'success', message: parts.numberCopied });
    } catch {
        showToast({ tone: 'danger', message: parts.notShared });
    }
}
