import { type ReactElement, useState } from 'react';

import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { MachineBar } from '../../components/machines/MachineBar';
import { MatchingMachines } from '../../components/machines/MatchingMachines';
import { Screen } from '../../components/Screen';
import { FoundPartList } from '../../components/search/FoundPartList';
import { HiddenByFilters } from '../../components/search/HiddenByFilters';
import { ManualResults } from '../../components/search/ManualResults';
import { NameResults, NameStrip } from '../../components/search/NameResults';
import { NoParts } from '../../components/search/NoParts';
import { SearchBox } from '../../components/search/SearchBox';
import { SearchFilterRow } from '../../components/search/SearchFilterRow';
import { SearchStart } from '../../components/search/SearchStart';
import { useMachineInHand, useMachinesNamed } from '../../hooks/machines/useMachines';
import { type SearchFilters, usePartSearch } from '../../hooks/search/useFoundParts';
import { useOtherResults } from '../../hooks/search/useOtherResults';
import { useSearchHistory } from '../../hooks/search/useSearchHistory';
import { scanner } from '../../i18n/scanner';
import { search } from '../../i18n/search';
import type { ScreenProps } from '../../navigation/params';

export function SearchScreen({ navigation, route: { params } }: ScreenProps<'Search'>): ReactElement {
    const [text, setText] = useState(params?.q ?? '');
    const [filters, setFilters] = useState<SearchFilters>({ manufacturerId: params?.manufacturerId });
    const { keepQuery, openPart } = useSearchHistory();
    const modelId = useMachineInHand()?.modelId ?? undefined;
    const results = usePartSearch(text, { ...filters, modelId });
    const { query, isPartial, firstPage } = results;
    const isFiltered = Boolean(filters.manufacturerId || filters.inStock);
    const { first, manuals, pages, ...names } = useOtherResults(results, isFiltered);
    const inManuals = manuals.length + pages.length > 0 && (
        <ManualResults manuals={manuals} pages={pages} query={query} />
    );
    const machines = useMachinesNamed(query);
    const arePartsAside = first !== 'parts' || machines.length > 0;
    const hiddenNumbers = firstPage?.hiddenByFilters?.map(({ partNumber }) => partNumber) ?? [];

    const scanButton = text === '' && (
        <IconButton
            icon="barcode-outline"
            label={scanner.title}
            ink="brand"
            fill="transparent"
            onPress={() => navigation.navigate('Scanner')}
        />
    );
    const box = (
        <SearchBox
            autoFocus={!params?.q}
            value={text}
            onChangeText={setText}
            onSubmitEditing={() => keepQuery(text)}
            trailing={scanButton}
        />
    );
    const empty = (
        <NoParts query={query} isPartial={isPartial} isFiltered={isFiltered} isAside={arePartsAside}>
            {isFiltered && <Button title={search.clearFilters} onPress={() => setFilters({})} />}
            <Button
                title={search.askToIdentify}
                icon="camera-outline"
                look={isFiltered || arePartsAside ? 'secondary' : 'primary'}
                onPress={() => navigation.navigate('PartsId', { description: query })}
            />
        </NoParts>
    );

    return (
        <Screen title={search.title} headerContent={box} read={query ? results : undefined}>
            <MachineBar inset />
            <SearchFilterRow filters={filters} onChange={setFilters} />
            {query ? (
                <>
                    <MatchingMachines found={machines} />
                    {first !== 'names' && <NameStrip {...names} />}
                    {hiddenNumbers.length > 0 && (
                        <HiddenByFilters
                            message={search.hiddenByFilters(hiddenNumbers)}
                            onShow={() => setFilters({})}
                        />
                    )}
                    <FoundPartList
                        read={results}
                        query={query}
                        leading={first === 'names' ? <NameResults {...names} /> : first === 'pages' && inManuals}
                        inset={first !== 'pages' && inManuals}
                        empty={empty}
                        onPress={(part) => openPart(part, query)}
                    />
                </>
            ) : (
                <SearchStart onQuery={setText} onPart={openPart} />
            )}
        </Screen>
    );
}
