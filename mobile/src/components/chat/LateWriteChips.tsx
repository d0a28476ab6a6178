import type { ReactElement } from 'react';

import { confirmDiscard, type QueuedWrite, retryWrites, useIsLate } from '../../hooks/useWrites';
import { writes } from '../../i18n/writes';
import { Chip } from '../Chip';
import { Row } from '../Stack';

/** A way out for a message or note that is slow to go, and so holds up those behind it. */
export function LateWriteChips({ write, canRetry }: { write: QueuedWrite; canRetry?: boolean }): ReactElement | null {
    if (!useIsLate(write) || write.refusal) return null;
    return (
        <Row wrap>
            {canRetry && (
                <Chip
                    icon="refresh"
                    text={writes.retry}
                    disabled={write.state === 'sending'}
                    onPress={() => retryWrites([write])}
                />
            )}
            <Chip icon="trash-outline" text={writes.discard} onPress={() => void confirmDiscard([write])} />
        </Row>
    );
}
