import { type PartIdDetails, partIdDetailsSchema } from '@contract/requests.contract';
import { StackActions, useNavigation } from '@react-navigation/native';
import isMatch from 'lodash/isMatch';
import isUndefined from 'lodash/isUndefined';
import omitBy from 'lodash/omitBy';
import pick from 'lodash/pick';
import without from 'lodash/without';
import { useEffect, useRef, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';

import { partsId } from '../../i18n/requests';
import type { PartsIdPrefill } from '../../navigation/params';
import { newId } from '../../platform/ids';
import { discardPhoto, keepPhoto, type KeptPhoto } from '../../services/photos.service';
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
import { machineInHand } from '../../stores/machines.store';
import { showFailure } from '../../stores/overlays.store';
import { usePlatePhoto } from '../../stores/plateReader.store';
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

/** The machine in hand fills what the prefill leaves out, unless that names some other equipment. */
function equipmentFor({
    manufacturer,
    model,
    serial
}: PartsIdPrefill): Record<'manufacturer' | 'model' | 'serial', string> {
    const given = omitBy({ manufacturer, model, serial }, isUndefined);
    const machine = pick(machineInHand(), 'manufacturer', 'model', 'serial');
    return { manufacturer: '', model: '', serial: '', ...(isMatch(machine, given) && machine), ...given };
}

export function usePartsIdForm(prefill: PartsIdPrefill = {}): PartsIdForm {
    const { description = '', photo } = prefill;
    const navigation = useNavigation();
    const user = useUser();
    const accountId = user?.id ?? '';
    const phone = user?.phone ?? '';
    const [restored, setRestored] = useState(() => partIdDraftOf(accountId));
    const [photos, setPhotos] = useState(restored?.photos ?? []);
    const isSent = useRef(false);

    const form = useContractForm(
        formSchema,
        { ...equipmentFor(prefill), description, quantity: '1', contactPref: phone ? 'phone' : 'email', phone },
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
    useEffect(() => {
        const { uri } = usePlatePhoto.getState();
        // A restored draft is about another part, so the photo waits for "Start again".
        if (!photo || !uri || restored) return;
        usePlatePhoto.setState({ uri: undefined });
        keepPhoto(accountId, uri).then((kept) => setPhotos((current) => [kept, ...current]), showFailure);
    }, [photo, accountId, restored]);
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
