import { isStockStale, type PartSummary } from '@contract/parts.contract';
import compact from 'lodash/compact';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { radius, space, type Tone } from '../../constants/theme';
import { useNow } from '../../hooks/useNow';
import { usePalette } from '../../hooks/usePalette';
import { parts } from '../../i18n/parts';
import { formatAge } from '../../utils/format';
import { AppText } from '../AppText';
import { describeStock } from '../catalogue/StockChip';
import { Icon, type IconName } from '../Icon';
import { Column, Row } from '../Stack';

export interface AvailabilityPanelProps {
    icon: IconName;
    tone?: Tone;
    text: string;
    detail: string | undefined;
}

export function AvailabilityPanel({ icon, tone = 'quiet', text, detail }: AvailabilityPanelProps): ReactElement {
    return (
        <Row style={[styles.panel, { backgroundColor: usePalette()[`${tone}Tint`] }]}>
            <Icon name={icon} size={28} ink={tone} />
            <Column gap="none" grow>
                <AppText variant="heading" ink={tone === 'quiet' ? 'text' : tone} tabular>
                    {text}
                </AppText>
                {detail && <AppText variant="small">{detail}</AppText>}
            </Column>
        </Row>
    );
}

/** How many there are, and how far to trust the figure. */
export function StockPanel({ part: { stock } }: { part: PartSummary }): ReactElement {
    const now = useNow();
    const age = stock.updatedAt ? parts.updated(formatAge(stock.updatedAt, now)) : parts.neverCounted;
    const detail = compact([age, isStockStale(stock, now) && parts.mayBeOutOfDate]).join(', ');
    return <AvailabilityPanel {...describeStock(stock, now)} detail={detail} />;
}

const styles = StyleSheet.create({
    panel: { gap: space.md - space.xs, padding: space.md - space.xs, borderRadius: radius.lg }
});
