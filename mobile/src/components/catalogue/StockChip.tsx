import { isStockStale, type PartSummary, type Stock } from '@contract/parts.contract';
import { endOfDay } from 'date-fns/endOfDay';
import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';

import { useNow } from '../../hooks/useNow';
import { parts } from '../../i18n/parts';
import { formatDay } from '../../utils/format';
import { AppText } from '../AppText';
import { Tag, type TagProps } from '../Tag';

export function describeStock({ state, quantity, expectedDate }: Stock, now: number): TagProps {
    if (state === 'in_stock') return { tone: 'success', icon: 'checkmark-circle', text: parts.inStock(quantity) };
    if (state === 'low') return { tone: 'warning', icon: 'alert-circle', text: parts.low(quantity) };
    if (expectedDate && endOfDay(parseISO(expectedDate)).getTime() < now)
        return { tone: 'warning', icon: 'time', text: parts.overdue(formatDay(expectedDate)) };
    if (expectedDate) return { tone: 'info', icon: 'time', text: parts.onOrder(formatDay(expectedDate)) };
    return { tone: 'danger', icon: 'close-circle', text: parts.outOfStock };
}

/** For a row that wraps. */
export function StockChip({ part }: { part: Pick<PartSummary, 'stock' | 'active'> }): ReactElement {
    const stock = part.stock;
    const now = useNow();
    if (!part.active) return <Tag icon="ban" text={parts.noLongerSupplied} />;
    return (
        <>
            <Tag {...describeStock(stock, now)} />
            {isStockStale(stock, now) && (
                <AppText variant="caption" ink="quiet">
                    {parts.mayBeOutOfDate}
                </AppText>
            )}
        </>
    );
}
