import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '../../components/Card';
import { CardList } from '../../components/CardList';
import { FilterBox } from '../../components/FilterBox';
import { IconButton } from '../../components/IconButton';
import { MachineRow } from '../../components/machines/MachineRow';
import { UnsentMachineEdits } from '../../components/machines/UnsentMachineEdits';
import { ReadView } from '../../components/ReadView';
import { Screen } from '../../components/Screen';
import { Column } from '../../components/Stack';
import { StateMessage } from '../../components/StateMessage';
import { space } from '../../constants/theme';
import { machinesMatching, useMachines } from '../../hooks/machines/useMachines';
import { common } from '../../i18n/common';
import { machines as copy } from '../../i18n/machines';
import type { ScreenProps } from '../../navigation/params';

export function MachinesScreen({ navigation }: ScreenProps<'Machines'>): ReactElement {
    const read = useMachines();
    const [filter, setFilter] = useState('');
    const photograph = (): void => navigation.navigate('Scanner');
    const empty = filter ? (
        <StateMessage
            icon="search-outline"
            title={copy.noMatch}
            action={{ title: common.clear, look: 'secondary', onPress: () => setFilter('') }}
        />
    ) : (
        <StateMessage
            icon="construct-outline"
            title={copy.none}
            hint={copy.noneHint}
            action={{ title: copy.photograph, icon: 'camera-outline', onPress: photograph }}
        />
    );
    return (
        <Screen
            title={copy.title}
            subtitle={read.data && copy.count(read.data.length)}
            read={read}
            actions={<IconButton icon="camera-outline" label={copy.add} onPress={photograph} />}
        >
            <Column style={styles.top}>
                <UnsentMachineEdits edits={read.unsent} />
                <FilterBox label={copy.filter} value={filter} onChangeText={setFilter} />
            </Column>
            <ReadView read={read}>
                {(machines) => (
                    <CardList
                        read={read}
                        data={machinesMatching(machines, filter)}
                        keyExtractor={({ id }) => id}
                        ListEmptyComponent={empty}
                        renderItem={({ item }) => (
                            <Card flush>
                                <MachineRow machine={item} />
                            </Card>
                        )}
                    />
                )}
            </ReadView>
        </Screen>
    );
}

const styles = StyleSheet.create({ top: { paddingHorizontal: space.md } });
