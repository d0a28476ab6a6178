import { getRequest } from '@contract/requests.contract';
import type { ReactElement } from 'react';

import { useIsPartIdWithdrawn } from '../../hooks/requests/useUnsentRequests';
import { useRead } from '../../hooks/useRead';
import { partsId } from '../../i18n/requests';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { ReadView } from '../ReadView';
import { StateMessage } from '../StateMessage';

/** For a request that has left the write queue: either the server has it, or it was discarded. */
export function PartIdReceipt({ id }: { id: string }): ReactElement {
    const isWithdrawn = useIsPartIdWithdrawn(id);
    const read = useRead(getRequest, { params: { id } }, { enabled: !isWithdrawn });
    if (isWithdrawn || read.error?.status === 404)
        return <StateMessage icon="trash-outline" tone="quiet" title={partsId.discarded} />;
    return (
        <ReadView read={read}>
            {(request) => (
                <StateMessage
                    icon="checkmark"
                    tone="success"
                    title={partsId.sent}
                    hint={request.kind === 'part_id' ? partsId.willReply(request.contactPref) : undefined}
                >
                    <Card>
                        <AppText variant="caption" ink="quiet" centred>
                            {partsId.reference}
                        </AppText>
                        <AppText variant="display" ink="brand" centred selectable>
                            {request.ref}
                        </AppText>
                    </Card>
                </StateMessage>
            )}
        </ReadView>
    );
}
