import { isStockStale, type PartSummary, type Stock } from '@contract/parts.contract';
import type { ReactElement } from 'react';

import { useLiveStock } from '../../hooks/useLiveStock';
import { useNow } from '../../hooks/useNow';
import { parts } from '../../i18n/parts';
import { formatDay } from '../../utils/format';
import { AppText } from '../AppText';
import { Tag, type TagProps } from '../Tag';

export function describeStock({ state, quantity, expectedDate }: Stock): TagProps {
    if (state === 'in_stock') return { tone: 'success', icon: 'checkmark-circle', text: parts.inStock(quantity) };
    if (state === 'low') return { tone: 'warning', icon: 'alert-circle', text: parts.low(quantity) };
    if (expectedDate) return { tone: 'info', icon: 'time', text: parts.onOrder(formatDay(expectedDate)) };
    return { tone: 'danger', icon: 'close-circle', text: parts.outOfStock };
}

/** For a row that wraps. */
export function StockChip({ part }: { part: Pick<PartSummary, 'id' | 'stock' | 'active'> }): ReactElement {
    const stock = useLiveStock(part);
    const now = useNow();
    if (!part.active) return <Tag icon="ban" text={parts.noLongerSupplied} />;
    return (
        <>
            <Tag {...describeStock(stock)} />
            {isStockStale(stock, now) && (
                <AppText variant="caption" ink="quiet">
                    {parts.mayBeOutOfDate}
                </AppText>
            )}
        </>
    );
}
