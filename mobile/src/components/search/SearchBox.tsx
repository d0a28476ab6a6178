import { MAX_QUERY_LENGTH } from '@contract/searchQuery';
import type { ReactElement } from 'react';

import { search } from '../../i18n/search';
import { FilterBox, type FilterBoxProps } from '../FilterBox';

export function SearchBox(props: Omit<FilterBoxProps, 'label'>): ReactElement {
    return <FilterBox label={search.field} placeholder={search.placeholder} maxLength={MAX_QUERY_LENGTH} {...props} />;
}
