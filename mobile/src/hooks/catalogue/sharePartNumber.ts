import type { PartSummary } from '@contract/parts.contract';

import { parts } from '../../i18n/parts';
import { shareOrCopy } from '../shareOrCopy';

export function sharePartNumber({ partNumber, name, manufacturer }: PartSummary): Promise<void> {
    return shareOrCopy(`${partNumber} (${manufacturer.name}, ${name})`, parts.numberCopied);
}
