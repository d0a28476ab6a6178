import { type PartIdDetails, partIdDetailsSchema } from '@contract/requests.contract';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import type { z } from 'zod';

import { partsId } from '../../i18n/requests';
import { newId } from '../../platform/ids';
import { discardPhoto, type KeptPhoto } from '../../services/photos.service';
import { partIdWrite } from '../../services/requests/partIdWrite';
import { enqueueWrite } from '../../services/writes/writes.service';
import { type ContractForm, useContractForm } from '../useContractForm';
import { useLeaveGuard } from '../useLeaveGuard';
import { offerPush } from '../usePushPermission';
import { useUser } from '../useUser';

export type PartsIdControl = PartsIdForm['control'];

export interface PartsIdForm extends ContractForm<PartIdDetails, z.output<typeof partIdDetailsSchema>> {
    photos: KeptPhoto[];
    addPhoto(photo: KeptPhoto): void;
    removePhoto(photo: KeptPhoto): void;
}

export type PartsIdPrefill = Partial<Pick<PartIdDetails, 'manufacturer' | 'model' | 'description'>>;

export function usePartsIdForm({ manufacturer = '', model = '', description = '' }: PartsIdPrefill = {}): PartsIdForm {
    const navigation = useNavigation();
    const phone = useUser()?.phone ?? '';
    const [photos, setPhotos] = useState<KeptPhoto[]>([]);

    // Files are the form's to delete until the write queue takes them.
    const owned = useRef(new Set<KeptPhoto>()).current;
    useEffect(() => () => owned.forEach((photo) => void discardPhoto(photo)), [owned]);

    const form = useContractForm(
        partIdDetailsSchema,
        { manufacturer, model, serial: '', description, quantity: 1, contactPref: phone ? 'phone' : 'email', phone },
        async (details) => {
            const id = newId();
            await enqueueWrite(partIdWrite, { id, details, photos: photos.map((kept) => ({ kept })) });
            photos.forEach((photo) => owned.delete(photo));
            navigation.dispatch(StackActions.replace('PartsIdReceipt', { id }));
            offerPush();
        }
    );
    useLeaveGuard(form.form.formState.isDirty || photos.length > 0, partsId.leave);

    return {
        ...form,
        photos,
        addPhoto(photo) {
            owned.add(photo);
            setPhotos([...owned]);
        },
        removePhoto(photo) {
            owned.delete(photo);
            setPhotos([...owned]);
            void discardPhoto(photo);
        }
    };
}
