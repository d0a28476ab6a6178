import { useCameraPermissions } from 'expo-camera';
import { type ReactElement, useState } from 'react';

import { usePhotoIntake } from '../../hooks/usePhotoIntake';
import type { KeptPhoto } from '../../hooks/usePhotoUri';
import { photos } from '../../i18n/photos';
import { Button } from '../Button';
import { Callout } from '../Callout';
import { Card } from '../Card';
import { ListRow } from '../ListRow';
import { Sheet } from '../Sheet';
import { OpenSettingsButton } from '../OpenSettingsButton';
import { Viewfinder } from './Viewfinder';

export interface PhotoSourceSheetProps {
    visible: boolean;
    /** How many may be chosen from the gallery at once. */
    limit?: number;
    /** Called for each photo, which is then the caller's to upload or discard. */
    onPick(photo: KeptPhoto): void;
    onClose(): void;
}

// It stays open beneath the gallery, and holds the camera itself: iOS presents nothing while a modal is closing.
function OpenSheet({ limit = 1, onPick, onClose }: PhotoSourceSheetProps): ReactElement {
    const { isBusy, failure, fromGallery, fromCamera } = usePhotoIntake(limit, onPick, onClose);
    const [, requestCamera] = useCameraPermissions({ get: false });
    const [camera, setCamera] = useState<'off' | 'on' | 'denied' | 'failed'>('off');
    const openCamera = async (): Promise<void> => setCamera((await requestCamera()).granted ? 'on' : 'denied');

    if (camera === 'on') {
        return (
            <Sheet visible tall title={photos.camera} onClose={onClose}>
                <Callout message={failure} />
                <Viewfinder isBusy={isBusy} onShutter={fromCamera} onFailure={() => setCamera('failed')} />
            </Sheet>
        );
    }
    return (
        <Sheet visible title={photos.addTitle} onClose={onClose}>
            {camera === 'denied' && (
                <Callout tone="warning" message={photos.cameraDenied}>
                    <OpenSettingsButton />
                </Callout>
            )}
            <Callout message={camera === 'failed' && !failure ? photos.cameraFailed : failure} />
            {isBusy ? (
                <Button busy look="plain" title={photos.preparing} />
            ) : (
                <Card flush>
                    <ListRow
                        icon="camera-outline"
                        title={photos.camera}
                        detail={photos.cameraHint}
                        onPress={() => void openCamera()}
                    />
                    <ListRow
                        icon="images-outline"
                        title={photos.gallery}
                        detail={photos.galleryHint}
                        onPress={fromGallery}
                    />
                </Card>
            )}
        </Sheet>
    );
}

/** Camera or gallery. */
export function PhotoSourceSheet(props: PhotoSourceSheetProps): ReactElement | null {
    return props.visible ? <OpenSheet {...props} /> : null;
}
