import { REQUEST_KINDS } from '@contract/requestStatus';
import type { ReactElement } from 'react';

import type { RequestQueue, StatusFilter } from '../../hooks/requests/useRequestQueue';
import { queue, requests } from '../../i18n/requests';
import { Chip, ChipRow } from '../Chip';

function statusText(status: StatusFilter): string {
    if (!status) return queue.anyStatus;
    return status === 'open' ? queue.open : requests.statuses[status];
}

export function QueueFilters({ kind, status, statusChoices, setKind, setStatus }: RequestQueue): ReactElement {
    return (
        <>
            <ChipRow>
                {[undefined, ...REQUEST_KINDS].map((choice) => (
                    <Chip
                        key={choice ?? 'all'}
                        text={choice ? requests.kinds[choice] : queue.allKinds}
                        selected={choice === kind}
                        onPress={() => setKind(choice)}
                    />
                ))}
            </ChipRow>
            <ChipRow>
                {statusChoices.map((choice) => (
                    <Chip
                        key={choice ?? 'any'}
                        text={statusText(choice)}
                        selected={choice === status}
                        onPress={() => setStatus(choice)}
                    />
                ))}
            </ChipRow>
        </>
    );
}
