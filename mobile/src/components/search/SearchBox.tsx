import { MAX_FILTER_LENGTH } from '@contract/catalogue.contract';
import type { ReactElement } from 'react';

import { search } from '../../i18n/search';
import { FilterBox, type FilterBoxProps } from '../FilterBox';

export function SearchBox(props: Omit<FilterBoxProps, 'label'>): ReactElement {
    return <FilterBox label={search.field} placeholder={search.placeholder} maxLength={MAX_FILTER_LENGTH} {...props} />;
}
