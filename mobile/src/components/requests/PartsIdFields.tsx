import { CONTACT_PREFS } from '@contract/requests.contract';
import { type ReactElement, useState } from 'react';
import { useController } from 'react-hook-form';

import type { PartsIdControl } from '../../hooks/requests/usePartsIdForm';
import { useUser } from '../../hooks/useUser';
import { partsId, requests } from '../../i18n/requests';
import { accountFields } from '../accounts/fields';
import { AppText } from '../AppText';
import { ManufacturerPicker } from '../catalogue/ManufacturerPicker';
import { IconButton } from '../IconButton';
import { Section } from '../Section';
import { FormField } from '../TextField';
import { ChoiceChips } from './ChoiceChips';

interface FieldsProps {
    control: PartsIdControl;
}

const code = { autoCapitalize: 'characters', autoCorrect: false } as const;

export function EquipmentFields({ control }: FieldsProps): ReactElement {
    const { field: manufacturer } = useController({ control, name: 'manufacturer' });
    const [isPicking, setIsPicking] = useState(false);
    const pick = (
        <IconButton
            icon="chevron-down"
            label={partsId.pickManufacturer}
            fill="transparent"
            onPress={() => setIsPicking(true)}
        />
    );
    return (
        <Section title={partsId.equipment}>
            <FormField
                control={control}
                name="manufacturer"
                label={partsId.manufacturer}
                placeholder={partsId.manufacturerHint}
                autoCapitalize="words"
                autoCorrect={false}
                trailing={pick}
            />
            <FormField control={control} name="model" label={partsId.optional(partsId.model)} {...code} />
            <FormField control={control} name="serial" label={partsId.optional(partsId.serial)} {...code} />
            <ManufacturerPicker
                visible={isPicking}
                onPick={({ name }) => manufacturer.onChange(name)}
                onClose={() => setIsPicking(false)}
            />
        </Section>
    );
}

export function PartFields({ control }: FieldsProps): ReactElement {
    return (
        <Section title={partsId.part}>
            <FormField
                control={control}
                name="description"
                label={partsId.description}
                hint={partsId.descriptionHint}
                multiline
            />
            <FormField
                control={control}
                name="quantity"
                label={partsId.quantity}
                inputMode="numeric"
                selectTextOnFocus
            />
        </Section>
    );
}

export function ContactFields({ control }: FieldsProps): ReactElement {
    const { field: pref } = useController({ control, name: 'contactPref', rules: { deps: 'phone' } });
    const contactEmail = useUser()?.contactEmail ?? '';
    const isByPhone = pref.value === 'phone';
    return (
        <Section title={partsId.contact}>
            <ChoiceChips
                label={partsId.contact}
                choices={CONTACT_PREFS}
                value={pref.value}
                textOf={(choice) => requests.contactPrefs[choice]}
                onChange={pref.onChange}
            />
            {!isByPhone && (
                <AppText variant="small" ink="quiet">
                    {partsId.willEmail(contactEmail)}
                </AppText>
            )}
            <FormField
                control={control}
                name="phone"
                {...accountFields.phone}
                label={isByPhone ? partsId.phone : partsId.optional(partsId.phone)}
            />
        </Section>
    );
}
