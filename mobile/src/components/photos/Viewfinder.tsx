import { CameraView } from 'expo-camera';
import { type ReactElement, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { space, TOUCH_TARGET } from '../../constants/theme';
import { usePalette } from '../../hooks/usePalette';
import { photos } from '../../i18n/photos';
import { IconButton } from '../IconButton';
import { Row } from '../Stack';

export interface ViewfinderProps {
    isBusy: boolean;
    onShutter(takePicture: () => Promise<string>): void;
    onFailure(): void;
}

export function Viewfinder({ isBusy, onShutter, onFailure }: ViewfinderProps): ReactElement {
    const backgroundColor = usePalette().night;
    const camera = useRef<CameraView>(null);
    const [isReady, setIsReady] = useState(false);
    const [hasTorch, setHasTorch] = useState(false);

    function shoot(): void {
        const view = camera.current;
        if (view) onShutter(async () => (await view.takePictureAsync({ quality: 0.9 })).uri);
    }

    return (
        <View style={[styles.fill, { backgroundColor }]}>
            <CameraView
                ref={camera}
                facing="back"
                enableTorch={hasTorch}
                responsiveOrientationWhenOrientationLocked
                style={styles.fill}
                onCameraReady={() => setIsReady(true)}
                onMountError={onFailure}
            />
            <Row style={styles.controls}>
                <View style={styles.counterweight} />
                <IconButton
                    icon="camera"
                    label={photos.shutter}
                    size={72}
                    ink="brandFill"
                    fill="paper"
                    disabled={!isReady || isBusy}
                    onPress={shoot}
                />
                <IconButton
                    icon={hasTorch ? 'flashlight' : 'flashlight-outline'}
                    label={hasTorch ? photos.torchOff : photos.torchOn}
                    size={TOUCH_TARGET}
                    ink={hasTorch ? 'onGold' : 'onBrand'}
                    fill={hasTorch ? 'gold' : 'strip'}
                    onPress={() => setHasTorch(!hasTorch)}
                />
            </Row>
        </View>
    );
}

const styles = StyleSheet.create({
    fill: { flex: 1 },
    controls: { justifyContent: 'space-around', padding: space.md },
    counterweight: { width: TOUCH_TARGET }
});
