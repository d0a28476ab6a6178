import type { ReactElement } from 'react';

import type { QueuedWrite } from '../hooks/useWrites';
import { writes } from '../i18n/writes';
import { discardWrite, retryWrite } from '../services/writes/writes.service';
import { askToConfirm } from '../stores/overlays.store';
import { Button } from './Button';
import { Callout } from './Callout';
import { Row } from './Stack';

export async function confirmDiscard(writeId: string): Promise<void> {
    const question = { title: writes.discardTitle, message: writes.discardHint, confirmLabel: writes.discard };
    if (await askToConfirm({ ...question, destructive: true })) await discardWrite(writeId);
}

/** Why the server refused a write, with Retry and Discard. Nothing is drawn for one that is still on its way. */
export function UnsentWriteNotice({ write }: { write: QueuedWrite | undefined }): ReactElement | null {
    if (!write?.refusal) return null;
    return (
        <Callout message={writes.refused(write.refusal.message)}>
            <Row wrap>
                <Button title={writes.retry} icon="refresh" onPress={() => void retryWrite(write.id)} />
                <Button title={writes.discard} look="danger" onPress={() => void confirmDiscard(write.id)} />
            </Row>
        </Callout>
    );
}
