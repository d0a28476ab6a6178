import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';

import type { CameraAccess } from '../../hooks/search/useCameraAccess';
import type { Scanner } from '../../hooks/search/useScanner';
import { common } from '../../i18n/common';
import { scanner as copy } from '../../i18n/scanner';
import { Button } from '../Button';
import { OpenSettingsButton } from '../OpenSettingsButton';
import { StateMessage } from '../StateMessage';

export function CameraUnavailable({ camera, scanner }: { camera: CameraAccess; scanner: Scanner }): ReactElement {
    const isDenied = camera.state === 'denied';
    return (
        <ScrollView keyboardShouldPersistTaps="handled" keyboardDismissMode="on-drag">
            <StateMessage
                icon="videocam-off-outline"
                title={isDenied ? copy.cameraDenied : copy.cameraFailed}
                hint={isDenied ? copy.cameraDeniedHint : copy.cameraFailedHint}
                action={
                    camera.askAgain && { title: isDenied ? copy.allowCamera : common.retry, onPress: camera.askAgain }
                }
            >
                {isDenied && <OpenSettingsButton />}
                <Button
                    look="secondary"
                    icon="image-outline"
                    title={scanner.isChecking ? copy.checking : copy.fromPicture}
                    busy={scanner.isChecking}
                    onPress={scanner.scanPicture}
                />
            </StateMessage>
        </ScrollView>
    );
}
