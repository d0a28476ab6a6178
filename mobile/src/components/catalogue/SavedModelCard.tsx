import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { space } from '../../constants/theme';
import { useModelSaving } from '../../hooks/catalogue/useModelSaving';
import type { SavedModel } from '../../hooks/catalogue/useSavedModels';
import { useNow } from '../../hooks/useNow';
import { catalogue } from '../../i18n/catalogue';
import { formatAge, formatBytes } from '../../utils/format';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { IconButton } from '../IconButton';
import { ModelRow } from './ModelRow';

export function SavedModelCard({ saved: { model, sizeBytes, savedAt } }: { saved: SavedModel }): ReactElement {
    const { remove } = useModelSaving(model);
    const now = useNow();
    return (
        <Card flush style={styles.card}>
            <ModelRow model={model} withManufacturer trailing={false} style={styles.model}>
                <AppText variant="caption" ink="quiet">
                    {catalogue.savedDetail(formatBytes(sizeBytes), formatAge(savedAt, now))}
                </AppText>
            </ModelRow>
            <IconButton icon="trash-outline" label={catalogue.removeSaved(model.name)} onPress={remove} />
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { flexDirection: 'row', alignItems: 'center', paddingRight: space.sm },
    model: { flex: 1 }
});
