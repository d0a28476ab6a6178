import type { ReactElement } from 'react';

import { LibraryFilters } from '../../components/manuals/LibraryFilters';
import { LibraryList } from '../../components/manuals/LibraryList';
import { StorageButton } from '../../components/manuals/StorageButton';
import { Screen } from '../../components/Screen';
import { useLibrary } from '../../hooks/manuals/useLibrary';
import { manualsCopy } from '../../i18n/manuals';

export function ManualsScreen(): ReactElement {
    const library = useLibrary();
    return (
        <Screen
            tab
            title={manualsCopy.title}
            subtitle={manualsCopy.subtitle}
            read={library.search}
            actions={<StorageButton />}
        >
            <LibraryFilters filters={library.filters} setFilters={library.setFilters} />
            <LibraryList library={library} />
        </Screen>
    );
}
