import type { RequestSummary } from '@contract/requests.contract';
import type { RequestStatus } from '@contract/requestStatus';
import compact from 'lodash/compact';
import uniq from 'lodash/uniq';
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

/** A closed request still shows the answer that it got. */
export function RequestStatusTag({ status, outcome }: Pick<RequestSummary, 'status' | 'outcome'>): ReactElement[] {
    return uniq(compact([outcome, status])).map((each) => (
        <Tag key={each} text={requests.statuses[each]} {...LOOKS[each]} />
    ));
}
