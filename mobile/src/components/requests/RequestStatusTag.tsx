import type { RequestStatus } from '@contract/requestStatus';
import type { ReactElement } from 'react';

import { requests } from '../../i18n/requests';
import { Tag, type TagProps } from '../Tag';

const LOOKS: Record<RequestStatus, Omit<TagProps, 'text'>> = {
    submitted: { icon: 'paper-plane-outline', tone: 'info' },
    in_progress: { icon: 'hourglass-outline', tone: 'warning' },
    identified: { icon: 'checkmark-circle', tone: 'success' },
    quoted: { icon: 'pricetag', tone: 'success' },
    not_found: { icon: 'help-circle-outline', tone: 'danger' },
    closed: { icon: 'archive-outline', tone: 'quiet' }
};

export function RequestStatusTag({ status }: { status: RequestStatus }): ReactElement {
    return <Tag text={requests.statuses[status]} {...LOOKS[status]} />;
}
