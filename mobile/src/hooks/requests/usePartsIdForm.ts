import { type PartIdDetails, partIdDetailsSchema } from '@contract/requests.contract';
import { StackActions, useNavigation } from '@react-navigation/native';
import without from 'lodash/without';
import { useEffect, useRef, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';

import { partsId } from '../../i18n/requests';
import { newId } from '../../platform/ids';
import { discardPhoto, type KeptPhoto } from '../../services/photos.service';
import {
    discardPartIdDraft,
    forgetPartIdDraft,
    keepPartIdDraft,
    partIdDraftOf,
    type TypedPartIdDetails
} from '../../services/requests/partIdDraft';
import { partIdWrite } from '../../services/requests/partIdWrite';
import { enqueueWrite } from '../../services/writes/writes.service';
import { currentSession } from '../../stores/session.store';
import { typedWholeNumber } from '../../utils/typedNumber';
import { type ContractForm, useContractForm } from '../useContractForm';
import { useLeaveGuard } from '../useLeaveGuard';
import { offerPush } from '../usePushPermission';
import { useUser } from '../useUser';

const formSchema = z
    .custom<TypedPartIdDetails>()
    .transform((typed): PartIdDetails => ({ ...typed, quantity: typedWholeNumber(String(typed.quantity)) }))
    .pipe(partIdDetailsSchema);

export type PartsIdControl = PartsIdForm['control'];

export interface PartsIdForm extends ContractForm<TypedPartIdDetails, z.output<typeof partIdDetailsSchema>> {
    photos: KeptPhoto[];
    /** It holds what was typed before the app was closed, in place of any prefill. */
    isRestored: boolean;
    startAgain(): void;
    addPhoto(photo: KeptPhoto): void;
    removePhoto(photo: KeptPhoto): void;
}

export type PartsIdPrefill = Partial<Pick<PartIdDetails, 'manufacturer' | 'model' | 'description'>>;

export function usePartsIdForm({ manufacturer = '', model = '', description = '' }: PartsIdPrefill = {}): PartsIdForm {
    const navigation = useNavigation();
    const user = useUser();
    const accountId = user?.id ?? '';
    const phone = user?.phone ?? '';
    const [restored, setRestored] = useState(() => partIdDraftOf(accountId));
    const [photos, setPhotos] = useState(restored?.photos ?? []);
    const isSent = useRef(false);

    const form = useContractForm(
        formSchema,
        { manufacturer, model, serial: '', description, quantity: '1', contactPref: phone ? 'phone' : 'email', phone },
        async (details) => {
            const id = newId();
            await enqueueWrite(partIdWrite, { id, details, photos: photos.map((kept) => ({ kept })) });
            // The photos are now the write queue's to delete.
            isSent.current = true;
            forgetPartIdDraft(accountId);
            navigation.dispatch(StackActions.replace('PartsIdReceipt', { id }));
            offerPush();
        }
    );
    const { control, formState, getValues, reset } = form.form;
    const hasWork = formState.isDirty || photos.length > 0;
    const typed = useWatch({ control });
    useLeaveGuard(hasWork, partsId.leave);

    useEffect(() => reset(restored?.details, { keepDefaultValues: true }), [restored, reset]);
    useEffect(() => {
        if (hasWork && !isSent.current) keepPartIdDraft(accountId, { details: getValues(), photos });
        else forgetPartIdDraft(accountId);
    }, [accountId, hasWork, typed, photos, getValues]);
    // A form that closes because its session ended waits for the same account.
    useEffect(() => () => void (currentSession()?.user.id === accountId && discardPartIdDraft(accountId)), [accountId]);

    return {
        ...form,
        photos,
        isRestored: restored !== undefined,
        addPhoto: (photo) => setPhotos((current) => [...current, photo]),
        removePhoto(photo) {
            setPhotos((current) => without(current, photo));
            void discardPhoto(photo);
        },
        startAgain() {
            discardPartIdDraft(accountId);
            setPhotos([]);
            setRestored(undefined);
        }
    };
}
