import type { RequestSummary } from '@contract/requests.contract';
import type { RequestKind } from '@contract/requestStatus';
import compact from 'lodash/compact';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { countOf } from '../../i18n/common';
import { requests } from '../../i18n/requests';
import { formatDay, formatTime } from '../../utils/format';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { IconDisc, type IconName } from '../Icon';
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
    const detail = compact([company, equipment, itemCount > 0 && countOf(itemCount, 'part')]).join(' · ');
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
                    {Boolean(detail) && (
                        <AppText variant="small" ink="quiet" numberOfLines={2}>
                            {detail}
                        </AppText>
                    )}
                </Column>
                <Row wrap style={styles.apart}>
                    {tag}
                    <AppText variant="caption" ink="quiet" tabular>
                        {formatDay(createdAt)}, {formatTime(createdAt)}
                    </AppText>
                </Row>
            </Column>
        </Row>
    );
}

export interface RequestCardProps {
    request: RequestSummary;
    showCompany?: boolean;
    onPress(): void;
}

export function RequestCard({ request, showCompany, onPress }: RequestCardProps): ReactElement {
    const { ref, companyName, status, ...line } = request;
    return (
        <Card onPress={onPress}>
            <RequestLine
                {...line}
                reference={ref}
                company={showCompany ? companyName : null}
                tag={<RequestStatusTag status={status} />}
            />
        </Card>
    );
}

const styles = StyleSheet.create({
    top: { alignItems: 'flex-start' },
    apart: { justifyContent: 'space-between' }
});
