import type { RequestSummary } from '@contract/requests.contract';
import type { RequestKind } from '@contract/requestStatus';
import compact from 'lodash/compact';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { countOf } from '../../i18n/common';
import { requests } from '../../i18n/requests';
import { formatDayAndTime } from '../../utils/format';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { IconDisc, type IconName } from '../Icon';
import { HolderTag } from '../inbox/ConversationTags';
import { Column, Row } from '../Stack';
import { RequestStatusTag } from './RequestStatusTag';

export const KIND_ICONS: Record<RequestKind, IconName> = { part_id: 'camera-outline', quote: 'document-text-outline' };

export interface RequestLineProps extends Pick<
    RequestSummary,
    'kind' | 'subject' | 'equipment' | 'itemCount' | 'createdAt'
> {
    reference?: string;
    company?: string | null;
    tag: ReactNode;
}

export function RequestLine({
    kind,
    reference,
    subject,
    equipment,
    itemCount,
    company,
    createdAt,
    tag
}: RequestLineProps): ReactElement {
    const detail = compact([itemCount > 0 && countOf(itemCount, 'part'), equipment]).join(' · ');
    return (
        <Row gap="md" style={styles.top}>
            <IconDisc name={KIND_ICONS[kind]} />
            <Column grow>
                <Column gap="none">
                    <AppText variant="caption" ink="quiet" tabular>
                        {compact([requests.kinds[kind], reference]).join(' · ')}
                    </AppText>
                    <AppText variant="strong" numberOfLines={2}>
                        {subject || requests.deletedAccount}
                    </AppText>
                    {Boolean(company) && (
                        <AppText variant="small" ink="quiet" numberOfLines={1}>
                            {company}
                        </AppText>
                    )}
                    {Boolean(detail) && (
                        <AppText variant="small" ink="quiet" numberOfLines={2}>
                            {detail}
                        </AppText>
                    )}
                </Column>
                <Row wrap style={styles.apart}>
                    <Row gap="xs" wrap style={styles.tags}>
                        {tag}
                    </Row>
                    <AppText variant="caption" ink="quiet" tabular>
                        {formatDayAndTime(createdAt)}
                    </AppText>
                </Row>
            </Column>
        </Row>
    );
}

export interface RequestCardProps {
    request: RequestSummary;
    showCompany?: boolean;
    showHolder?: boolean;
    onPress(): void;
}

export function RequestCard({ request, showCompany, showHolder, onPress }: RequestCardProps): ReactElement {
    const { ref, companyName, status, outcome, assignee, ...line } = request;
    return (
        <Card onPress={onPress}>
            <RequestLine
                {...line}
                reference={ref}
                company={showCompany ? companyName : null}
                tag={
                    <>
                        <RequestStatusTag status={status} outcome={outcome} />
                        {showHolder && <HolderTag assignee={assignee} />}
                    </>
                }
            />
        </Card>
    );
}

const styles = StyleSheet.create({
    top: { alignItems: 'flex-start' },
    tags: { flexShrink: 1 },
    apart: { justifyContent: 'space-between' }
});
