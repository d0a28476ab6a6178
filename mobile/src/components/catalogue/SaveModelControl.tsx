import type { ModelSummary } from '@contract/catalogue.contract';
import type { Manual } from '@contract/manuals.contract';
import { type ReactElement, useState } from 'react';

import { useModelSaving } from '../../hooks/catalogue/useModelSaving';
import { useNow } from '../../hooks/useNow';
import { catalogue } from '../../i18n/catalogue';
import { formatAge, formatBytes } from '../../utils/format';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { IconDisc } from '../Icon';
import { IconButton } from '../IconButton';
import { DownloadManualsSheet } from '../manuals/DownloadAllButton';
import { ProgressBar } from '../ProgressBar';
import { Column, Row } from '../Stack';

/** Saves a model for offline, shows how far it has got, and then what is kept. */
export function SaveModelControl({ model, manuals }: { model: ModelSummary; manuals: Manual[] }): ReactElement {
    const { saved, progress, save, cancel, remove } = useModelSaving(model);
    const [isOfferingManuals, setIsOfferingManuals] = useState(false);
    const now = useNow();

    if (saved) {
        const detail = catalogue.savedDetail(formatBytes(saved.sizeBytes), formatAge(saved.savedAt, now));
        return (
            <Column>
                <Row gap="sm">
                    <IconDisc name="checkmark-circle" tone="success" />
                    <Column gap="none" grow>
                        <AppText variant="label">{catalogue.savedOnDevice}</AppText>
                        <AppText variant="caption" ink="quiet">
                            {progress === undefined ? detail : catalogue.renewing}
                        </AppText>
                    </Column>
                    <IconButton icon="trash-outline" label={catalogue.removeSaved(model.name)} onPress={remove} />
                </Row>
                <DownloadManualsSheet
                    manuals={manuals}
                    visible={isOfferingManuals}
                    title={catalogue.offerManuals}
                    onClose={() => setIsOfferingManuals(false)}
                />
            </Column>
        );
    }
    if (progress === undefined) {
        return (
            <Button
                look="secondary"
                icon="download-outline"
                title={catalogue.save}
                onPress={() => save(() => setIsOfferingManuals(true))}
            />
        );
    }
    return (
        <Row gap="md">
            <Column grow>
                <AppText variant="label">{catalogue.saving}</AppText>
                <ProgressBar progress={progress} label={catalogue.saving} />
            </Column>
            <IconButton icon="close" label={catalogue.cancelSaving} onPress={cancel} />
        </Row>
    );
}
