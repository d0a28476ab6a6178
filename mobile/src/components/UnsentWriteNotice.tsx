import type { ReactElement } from 'react';

import { confirmDiscard, type QueuedWrite, retryWrites } from '../hooks/useWrites';
import { writes } from '../i18n/writes';
import { Button } from './Button';
import { Callout } from './Callout';
import { Row } from './Stack';

export interface UnsentWriteNoticeProps {
    write: QueuedWrite | undefined;
    /** Later writes that were refused for the same cause. They are retried or discarded with it. */
    alike?: QueuedWrite[];
    /** How to put it right. */
    advice?: string;
    /** What discarding it loses, when that is more than the write itself. */
    discardHint?: string;
}

/** Why the server refused a write, with Retry and Discard. Nothing is drawn for one that is still on its way. */
export function UnsentWriteNotice({
    write,
    alike = [],
    advice = '',
    discardHint
}: UnsentWriteNoticeProps): ReactElement | null {
    if (!write?.refusal) return null;
    const all = [write, ...alike];
    return (
        <Callout message={`${writes.refused(write.refusal.message)} ${advice}`.trim()}>
            <Row wrap>
                <Button title={writes.retry} icon="refresh" onPress={() => retryWrites(all)} />
                <Button title={writes.discard} look="danger" onPress={() => void confirmDiscard(all, discardHint)} />
            </Row>
        </Callout>
    );
}
