import truncate from 'lodash/truncate';
import type { ReactElement, ReactNode } from 'react';

import { search } from '../../i18n/search';
import { StateMessage } from '../StateMessage';

const MAX_QUOTED_LENGTH = 40;

export interface NoPartsProps {
    query: string;
    isFromDevice: boolean;
    isFiltered?: boolean;
    /** What to do next. */
    children?: ReactNode;
}

/** The device holds only some parts, so offline this never claims that the catalogue has none. */
export function NoParts({ query, isFromDevice, isFiltered, children }: NoPartsProps): ReactElement {
    const hint = isFiltered
        ? search.nothingFilteredHint
        : isFromDevice
          ? search.nothingOfflineHint
          : search.nothingHint;
    return (
        <StateMessage
            icon={isFromDevice ? 'cloud-offline-outline' : 'search-outline'}
            tone={isFromDevice ? 'quiet' : 'brand'}
            title={
                isFromDevice
                    ? search.nothingOffline
                    : search.nothingFor(truncate(query, { length: MAX_QUOTED_LENGTH, omission: '…' }))
            }
            hint={hint}
        >
            {children}
        </StateMessage>
    );
}
