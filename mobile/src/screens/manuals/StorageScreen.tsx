import type { ReactElement } from 'react';

import { CardList } from '../../components/CardList';
import { CatalogueStorage } from '../../components/catalogue/CatalogueCopyCard';
import { NOTHING_DOWNLOADED } from '../../components/manuals/EmptyLibrary';
import { LibraryRowView } from '../../components/manuals/LibraryList';
import { DeleteAllButton, StorageSummary } from '../../components/manuals/StorageSummary';
import { PlateReaderRow } from '../../components/plates/PlateReaderRow';
import { Screen } from '../../components/Screen';
import { SkeletonCards } from '../../components/Skeleton';
import { StateMessage } from '../../components/StateMessage';
import { manualRows, section } from '../../hooks/manuals/libraryRows';
import { useStorage } from '../../hooks/manuals/useStorage';
import { manualsCopy } from '../../i18n/manuals';
import type { ScreenProps } from '../../navigation/params';

export function StorageScreen({ navigation }: ScreenProps<'Storage'>): ReactElement {
    const storage = useStorage();
    const rows = [
        ...section(manualsCopy.inProgress, manualRows(storage.unfinished)),
        ...section(manualsCopy.onDevice, manualRows(storage.downloaded))
    ];
    const browse = (): void => navigation.navigate('Tabs', { screen: 'Manuals' }, { pop: true });
    return (
        <Screen title={manualsCopy.storage}>
            {storage.isLoaded ? (
                <CardList
                    data={rows}
                    keyExtractor={(row) => row.key}
                    getItemType={(row) => row.kind}
                    renderItem={({ item }) => <LibraryRowView row={item} />}
                    ListHeaderComponent={
                        <>
                            <CatalogueStorage />
                            <PlateReaderRow />
                            {rows.length > 0 && <StorageSummary storage={storage} />}
                        </>
                    }
                    ListFooterComponent={rows.length > 0 ? <DeleteAllButton storage={storage} /> : null}
                    ListEmptyComponent={
                        <StateMessage {...NOTHING_DOWNLOADED} action={{ title: manualsCopy.browse, onPress: browse }} />
                    }
                />
            ) : (
                <SkeletonCards picture={56} />
            )}
        </Screen>
    );
}
