import sumBy from 'lodash/sumBy';
import type { ReactElement } from 'react';

import { CardList } from '../../components/CardList';
import { SavedModelCard } from '../../components/catalogue/SavedModelCard';
import { Screen } from '../../components/Screen';
import { StateMessage } from '../../components/StateMessage';
import { useSavedModels } from '../../hooks/catalogue/useSavedModels';
import { catalogue } from '../../i18n/catalogue';
import { countOf } from '../../i18n/common';
import type { ScreenProps } from '../../navigation/params';
import { formatBytes } from '../../utils/format';

export function SavedModelsScreen({ navigation }: ScreenProps<'SavedModels'>): ReactElement {
    const saved = useSavedModels();
    const total = `${countOf(saved.length, 'model')} · ${formatBytes(sumBy(saved, 'sizeBytes'))}`;
    const none = (
        <StateMessage
            icon="download-outline"
            title={catalogue.noSavedModels}
            hint={catalogue.noSavedModelsHint}
            action={{ title: catalogue.browse, onPress: () => navigation.navigate('Manufacturers') }}
        />
    );
    return (
        <Screen title={catalogue.savedModels} subtitle={saved.length > 0 ? total : undefined}>
            <CardList
                data={saved}
                keyExtractor={({ model }) => model.id}
                renderItem={({ item }) => <SavedModelCard saved={item} />}
                ListEmptyComponent={none}
            />
        </Screen>
    );
}
