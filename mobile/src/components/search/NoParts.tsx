import truncate from 'lodash/truncate';
import type { ReactElement, ReactNode } from 'react';

import { search } from '../../i18n/search';
import { StateMessage } from '../StateMessage';

const MAX_QUOTED_LENGTH = 40;

export interface NoPartsProps {
    query: string;
    isPartial: boolean;
    isFiltered?: boolean;
    /** What to do next. */
    children?: ReactNode;
}

/** When the device holds only some parts, this never claims that the catalogue has none. */
export function NoParts({ query, isPartial, isFiltered, children }: NoPartsProps): ReactElement {
    const hint = isFiltered ? search.nothingFilteredHint : isPartial ? search.nothingOfflineHint : search.nothingHint;
    return (
        <StateMessage
            icon={isPartial ? 'cloud-offline-outline' : 'search-outline'}
            tone={isPartial ? 'quiet' : 'brand'}
            title={
                isPartial
                    ? search.nothingOffline
                    : search.nothingFor(truncate(query, { length: MAX_QUOTED_LENGTH, omission: '…' }))
            }
            hint={hint}
        >
            {children}
        </StateMessage>
    );
}
