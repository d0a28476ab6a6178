import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import { Callout } from '../../components/Callout';
import { ContactFields, EquipmentFields, PartFields } from '../../components/requests/PartsIdFields';
import { PhotosField } from '../../components/requests/PhotosField';
import { Screen } from '../../components/Screen';
import { Column } from '../../components/Stack';
import { usePartsIdForm } from '../../hooks/requests/usePartsIdForm';
import { partsId } from '../../i18n/requests';
import type { ScreenProps } from '../../navigation/params';

export function PartsIdScreen({ route }: ScreenProps<'PartsId'>): ReactElement {
    const form = usePartsIdForm(route.params);
    const footer = (
        <>
            <Callout message={form.failure} />
            <Button title={partsId.submit} icon="paper-plane-outline" busy={form.isSubmitting} onPress={form.submit} />
        </>
    );
    return (
        <Screen title={partsId.title} subtitle={partsId.lead} scroll footer={footer}>
            <Column gap="lg">
                {form.isRestored && (
                    <Callout tone="info" icon="time-outline" message={partsId.restored}>
                        <Button look="plain" title={partsId.startAgain} onPress={form.startAgain} />
                    </Callout>
                )}
                <PhotosField form={form} />
                <EquipmentFields control={form.control} />
                <PartFields control={form.control} />
                <ContactFields control={form.control} />
            </Column>
        </Screen>
    );
}
