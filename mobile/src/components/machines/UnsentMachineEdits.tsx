import partition from 'lodash/partition';
import type { ReactElement } from 'react';

import { confirmDiscard, type QueuedWrite, useIsLate } from '../../hooks/useWrites';
import { machines as copy } from '../../i18n/machines';
import { writes } from '../../i18n/writes';
import { Button } from '../Button';
import { Callout } from '../Callout';
import { Column, Row } from '../Stack';
import { UnsentWriteNotice } from '../UnsentWriteNotice';

/** Edits that were refused or are still waiting, each with a way out. */
export function UnsentMachineEdits({ edits }: { edits: QueuedWrite[] }): ReactElement | null {
    const [[refused], waiting] = partition(edits, 'refusal');
    const isLate = useIsLate(waiting[0]);
    if (refused) return <UnsentWriteNotice write={refused} />;
    if (!isLate) return null;
    return (
        <Row>
            <Column grow>
                <Callout tone="info" icon="time-outline" message={copy.waiting} />
            </Column>
            <Button title={writes.discard} look="plain" onPress={() => void confirmDiscard(waiting)} />
        </Row>
    );
}
