import { REQUEST_KINDS } from '@contract/requestStatus';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '../../constants/theme';
import type { RequestQueue, StatusFilter } from '../../hooks/requests/useRequestQueue';
import { queue, requests } from '../../i18n/requests';
import { Chip, ChipRow } from '../Chip';
import { FilterBox } from '../FilterBox';

function statusText(status: StatusFilter): string {
    if (!status) return queue.anyStatus;
    return status === 'open' ? queue.open : requests.statuses[status];
}

export function QueueFilters({
    kind,
    status,
    statusChoices,
    search,
    setKind,
    setStatus,
    setSearch
}: RequestQueue): ReactElement {
    return (
        <>
            <View style={styles.search}>
                <FilterBox label={queue.search} value={search} onChangeText={setSearch} />
            </View>
            <ChipRow>
                {[undefined, ...REQUEST_KINDS].map((choice) => (
                    <Chip
                        key={choice ?? 'all'}
                        text={choice ? requests.kinds[choice] : queue.allKinds}
                        selected={choice === kind}
                        onPress={() => setKind(choice)}
                    />
                ))}
            </ChipRow>
            {/* The type changes the statuses on offer, and so moves the selected one. */}
            <ChipRow key={kind}>
                {statusChoices.map((choice) => (
                    <Chip
                        key={choice ?? 'any'}
                        text={statusText(choice)}
                        selected={choice === status}
                        onPress={() => setStatus(choice)}
                    />
                ))}
            </ChipRow>
        </>
    );
}

const styles = StyleSheet.create({ search: { paddingHorizontal: space.md, paddingBottom: space.xs } });
