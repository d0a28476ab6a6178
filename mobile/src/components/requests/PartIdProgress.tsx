import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { radius } from '../../constants/theme';
import type { PhotoUpload, UnsentPartId } from '../../hooks/requests/useUnsentRequests';
import { useIsOnline } from '../../hooks/useIsOnline';
import { confirmDiscard } from '../../hooks/useWrites';
import { partsId, requests } from '../../i18n/requests';
import { writes } from '../../i18n/writes';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Card } from '../Card';
import { IconButton } from '../IconButton';
import { PrivateImage } from '../photos/PrivateImage';
import { ProgressBar } from '../ProgressBar';
import { Column, Row } from '../Stack';
import { StateMessage } from '../StateMessage';
import { Tag, type TagProps } from '../Tag';
import { UnsentWriteNotice } from '../UnsentWriteNotice';

const PHOTO_TAGS: Record<Exclude<PhotoUpload['state'], 'uploading'>, TagProps> = {
    uploaded: { icon: 'checkmark-circle', tone: 'success', text: partsId.photoSent },
    failed: { icon: 'alert-circle-outline', tone: 'danger', text: partsId.photoFailed },
    waiting: { icon: 'time-outline', text: partsId.photoWaiting }
};

function PhotoRow({
    photo,
    number,
    unsent
}: {
    photo: PhotoUpload;
    number: number;
    unsent: UnsentPartId;
}): ReactElement {
    return (
        <Row gap="md">
            <PrivateImage source={photo.url ?? photo.kept} label="" style={styles.thumbnail} />
            <Column gap="xs" grow>
                <AppText variant="strong">{partsId.photo(number)}</AppText>
                {photo.state === 'uploading' ? (
                    <ProgressBar progress={unsent.write.progress ?? 0} label={partsId.uploading(number)} />
                ) : (
                    <Tag {...PHOTO_TAGS[photo.state]} />
                )}
            </Column>
            {photo.state === 'failed' && (
                <IconButton
                    icon="refresh"
                    label={partsId.retryPhoto(number)}
                    ink="brand"
                    fill="brandTint"
                    onPress={unsent.retry}
                />
            )}
        </Row>
    );
}

/** A Parts ID request on its way, photo by photo. */
export function PartIdProgress({ unsent }: { unsent: UnsentPartId }): ReactElement {
    const { write, photos, sendWithoutFailed } = unsent;
    const isOnline = useIsOnline();
    return (
        <>
            {write.refusal ? (
                <UnsentWriteNotice write={write} />
            ) : isOnline ? (
                <StateMessage icon="cloud-upload-outline" title={requests.sending} hint={partsId.sendingHint} />
            ) : (
                <StateMessage icon="time-outline" title={requests.waiting} hint={partsId.waitingHint} />
            )}
            {photos.length > 0 && (
                <Card>
                    <Column gap="md">
                        {photos.map((photo, index) => (
                            <PhotoRow key={photo.kept.path} photo={photo} number={index + 1} unsent={unsent} />
                        ))}
                    </Column>
                </Card>
            )}
            {sendWithoutFailed && <Button title={partsId.withoutFailed} look="secondary" onPress={sendWithoutFailed} />}
            {!write.refusal && (
                <Button title={writes.discard} look="plain" onPress={() => void confirmDiscard([write])} />
            )}
        </>
    );
}

const styles = StyleSheet.create({
    thumbnail: { width: 56, height: 56, borderRadius: radius.md }
});
