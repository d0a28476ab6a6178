import truncate from 'lodash/truncate';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { space } from '../../constants/theme';
import { search } from '../../i18n/search';
import { AppText } from '../AppText';
import { Column } from '../Stack';
import { StateMessage } from '../StateMessage';

const MAX_QUOTED_LENGTH = 40;

export interface NoPartsProps {
    query: string;
    isPartial: boolean;
    isFiltered?: boolean;
    /** Results of another kind are showing, and this should not outweigh them. */
    isAside?: boolean;
    /** What to do next. */
    children?: ReactNode;
}

/** When the device holds only some parts, this never claims that the catalogue has none. */
export function NoParts({ query, isPartial, isFiltered, isAside, children }: NoPartsProps): ReactElement {
    const title = isPartial
        ? search.nothingOffline
        : search.nothingFor(truncate(query, { length: MAX_QUOTED_LENGTH, omission: '…' }));
    if (isAside) {
        return (
            <Column style={styles.aside}>
                <AppText variant="small" ink="quiet" centred>
                    {title}
                </AppText>
                {children}
            </Column>
        );
    }
    const hint = isFiltered ? search.nothingFilteredHint : isPartial ? search.nothingOfflineHint : search.nothingHint;
    return (
        <StateMessage
            icon={isPartial ? 'cloud-offline-outline' : 'search-outline'}
            tone={isPartial ? 'quiet' : 'brand'}
            title={title}
            hint={hint}
        >
            {children}
        </StateMessage>
    );
}

const styles = StyleSheet.create({ aside: { padding: space.md, paddingTop: space.lg } });
