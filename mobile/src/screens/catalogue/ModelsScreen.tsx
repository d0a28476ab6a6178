import { MAX_FILTER_LENGTH } from '@contract/catalogue.contract';
import { type ReactElement, useState } from 'react';

import { FilterBar } from '../../components/catalogue/FilterBar';
import { ModelList } from '../../components/catalogue/ModelList';
import { Chip } from '../../components/Chip';
import { ReadView } from '../../components/ReadView';
import { Screen } from '../../components/Screen';
import { useModels } from '../../hooks/catalogue/useModels';
import { catalogue } from '../../i18n/catalogue';
import type { ScreenProps } from '../../navigation/params';

export function ModelsScreen({ route }: ScreenProps<'Models'>): ReactElement {
    const [text, setText] = useState('');
    const [equipmentType, setEquipmentType] = useState<string>();
    const filter = { text, equipmentType };
    const view = useModels(route.params.manufacturerId, filter);
    const { manufacturer, equipmentTypes, read } = view;

    return (
        <Screen
            title={manufacturer?.name ?? catalogue.models}
            subtitle={catalogue.counts({ model: manufacturer?.modelCount ?? 0 })}
            read={read}
        >
            <FilterBar label={catalogue.filterModels} maxLength={MAX_FILTER_LENGTH} value={text} onChangeText={setText}>
                {equipmentTypes.length > 1 &&
                    equipmentTypes.map((type) => (
                        <Chip
                            key={type}
                            text={type}
                            selected={type === equipmentType}
                            onPress={() => setEquipmentType(type === equipmentType ? undefined : type)}
                        />
                    ))}
            </FilterBar>
            {/* The list is made while its rows are on their way. */}
            <ReadView read={read.status === 'loading' ? { ...read, data: [] } : read}>
                {() => <ModelList view={view} filter={filter} />}
            </ReadView>
        </Screen>
    );
}
