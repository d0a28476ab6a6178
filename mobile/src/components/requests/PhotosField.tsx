import { MAX_REQUEST_PHOTOS } from '@contract/requests.contract';
import { type ReactElement, useState } from 'react';

import type { PartsIdForm } from '../../hooks/requests/usePartsIdForm';
import { partsId } from '../../i18n/requests';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { PhotoSourceSheet } from '../photos/PhotoSourceSheet';
import { Section } from '../Section';
import { PhotoTiles } from './PhotoTiles';

export function PhotosField({ form: { photos, addPhoto, removePhoto } }: { form: PartsIdForm }): ReactElement {
    const [isAdding, setIsAdding] = useState(false);
    const room = MAX_REQUEST_PHOTOS - photos.length;
    const count = (
        <AppText variant="label" ink="quiet" tabular>
            {partsId.photoCount(photos.length, MAX_REQUEST_PHOTOS)}
        </AppText>
    );
    return (
        <Section title={partsId.photos} action={count}>
            <AppText variant="small" ink="quiet">
                {partsId.photosHint}
            </AppText>
            <PhotoTiles photos={photos} onRemove={removePhoto} />
            <Button
                title={partsId.addPhoto}
                look="secondary"
                icon="camera-outline"
                disabled={room <= 0}
                onPress={() => setIsAdding(true)}
            />
            <PhotoSourceSheet visible={isAdding} limit={room} onPick={addPhoto} onClose={() => setIsAdding(false)} />
        </Section>
    );
}
