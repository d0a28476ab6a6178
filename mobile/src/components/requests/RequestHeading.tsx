import type { SupplierRequest } from '@contract/requests.contract';
import type { ReactElement } from 'react';

import { requests } from '../../i18n/requests';
import { formatDay, formatTime } from '../../utils/format';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { IconDisc } from '../Icon';
import { Column, Row } from '../Stack';
import { KIND_ICONS } from './RequestCard';
import { RequestStatusTag } from './RequestStatusTag';

export function RequestHeading({ request, hint }: { request: SupplierRequest; hint?: string }): ReactElement {
    const { kind, ref, status, outcome, createdAt } = request;
    return (
        <Card>
            <Column>
                <Row gap="md">
                    <IconDisc name={KIND_ICONS[kind]} />
                    <Column gap="none" grow>
                        <AppText variant="title" selectable>
                            {ref}
                        </AppText>
                        <AppText variant="small" ink="quiet">
                            {requests.kinds[kind]} · {requests.sentOn(formatDay(createdAt), formatTime(createdAt))}
                        </AppText>
                    </Column>
                </Row>
                <Row>
                    <RequestStatusTag status={status} outcome={outcome} />
                </Row>
                {Boolean(hint) && <AppText variant="small">{hint}</AppText>}
            </Column>
        </Card>
    );
}
