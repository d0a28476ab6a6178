import { CameraView } from 'expo-camera';
import truncate from 'lodash/truncate';
import { type ReactElement, useEffect, useState } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { radius, space } from '../../constants/theme';
import type { Scanner } from '../../hooks/search/useScanner';
import { themedStyles, usePalette } from '../../hooks/usePalette';
import { plates } from '../../i18n/plates';
import { scanner as copy } from '../../i18n/scanner';
import { prepareBarcodeDecoder } from '../../platform/barcodeDecoder';
import { BARCODE_TYPES, codeIn } from '../../services/search/decoder.service';
import { readableCode } from '../../utils/readableCode';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { IconButton, type IconButtonProps } from '../IconButton';
import { Column, Row } from '../Stack';

// Shares of the lens's range. Zooming lets a phone read a small label from beyond its closest focus.
const ZOOM_STEPS = [0, 0.2, 0.35];
// A barcode has usually been read by then. Otherwise the plate reader starts, to be ready for the shutter.
const BARCODE_AIMING_MS = 1_500;
const MAX_CODE_LENGTH = 20;
const CORNER = 36;
const CORNER_LINE = 4;
const SCANNER_SETTINGS = { barcodeTypes: BARCODE_TYPES };

export interface ScanCameraProps {
    /** The camera runs only while this is set. */
    isLive: boolean;
    scanner: Scanner;
    onFailure(): void;
}

function Frame(): ReactElement {
    const styles = useStyles();
    return (
        <View style={styles.frame}>
            {[styles.topLeft, styles.topRight, styles.bottomLeft, styles.bottomRight].map((corner, place) => (
                <View key={place} style={[styles.corner, corner]} />
            ))}
        </View>
    );
}

function Prompt({
    scanner: { isChecking, repeatedCode, lookUp, list }
}: Pick<ScanCameraProps, 'scanner'>): ReactElement {
    const styles = useStyles();
    const { onBrand } = usePalette();
    if (repeatedCode) {
        const title = (list ? copy.addAgain : copy.again)(
            truncate(readableCode(repeatedCode), { length: MAX_CODE_LENGTH })
        );
        return <Button title={title} onPress={() => lookUp(repeatedCode)} />;
    }
    return (
        <Row style={styles.prompt} aria-live="polite">
            {isChecking && <ActivityIndicator color={onBrand} aria-hidden />}
            <AppText variant="label" ink="onBrand" centred style={styles.promptText}>
                {isChecking ? copy.checking : copy.aim}
            </AppText>
        </Row>
    );
}

function Control({ caption, isOn, ...button }: IconButtonProps & { caption: string; isOn?: boolean }): ReactElement {
    return (
        <Column gap="xs" grow>
            <IconButton size={56} ink={isOn ? 'onGold' : 'onBrand'} fill={isOn ? 'gold' : 'strip'} {...button} />
            <AppText variant="tag" ink="onBrand" centred aria-hidden>
                {caption}
            </AppText>
        </Column>
    );
}

export function ScanCamera({ isLive, scanner, onFailure }: ScanCameraProps): ReactElement {
    const styles = useStyles();
    const [hasTorch, setHasTorch] = useState(false);
    const [zoomStep, setZoomStep] = useState(0);
    const isFullyZoomed = zoomStep === ZOOM_STEPS.length - 1;
    useEffect(() => prepareBarcodeDecoder(), []);
    const { warmUp } = scanner.plate;
    const mayBeAimingAtPlate = isLive && !scanner.list;
    useEffect(() => {
        const timer = mayBeAimingAtPlate ? setTimeout(warmUp, BARCODE_AIMING_MS) : undefined;
        return () => clearTimeout(timer);
    }, [mayBeAimingAtPlate, warmUp]);

    return (
        <View style={styles.camera}>
            {isLive && (
                <CameraView
                    ref={scanner.camera}
                    testID="camera"
                    style={styles.preview}
                    facing="back"
                    enableTorch={hasTorch}
                    zoom={ZOOM_STEPS[zoomStep]}
                    barcodeScannerSettings={SCANNER_SETTINGS}
                    onBarcodeScanned={(result) => scanner.onCameraCode(codeIn(result))}
                    onMountError={onFailure}
                />
            )}
            <View style={styles.aim}>
                <Frame />
                <View style={styles.promptRoom}>
                    <Prompt scanner={scanner} />
                </View>
            </View>
            <Row gap="none" style={styles.controls}>
                <Control
                    caption={copy.controls.picture}
                    icon="image-outline"
                    label={copy.fromPicture}
                    onPress={scanner.scanPicture}
                />
                <Control
                    caption={plates.shutterCaption}
                    icon="camera"
                    label={plates.shutter}
                    size={68}
                    ink="brandFill"
                    fill="paper"
                    disabled={!isLive}
                    onPress={scanner.photograph}
                />
                <Control
                    caption={copy.controls.torch}
                    isOn={hasTorch}
                    icon={hasTorch ? 'flashlight' : 'flashlight-outline'}
                    label={hasTorch ? copy.torchOff : copy.torchOn}
                    onPress={() => setHasTorch(!hasTorch)}
                />
            </Row>
            <Row style={styles.zoom}>
                <Control
                    caption={copy.controls.zoom}
                    isOn={zoomStep > 0}
                    size={40}
                    icon={isFullyZoomed ? 'remove' : 'add'}
                    label={isFullyZoomed ? copy.zoomOut : copy.zoomIn}
                    onPress={() => setZoomStep(isFullyZoomed ? 0 : zoomStep + 1)}
                />
            </Row>
        </View>
    );
}

const useStyles = themedStyles((palette) => ({
    camera: { flex: 1, overflow: 'hidden', borderRadius: radius.xl, backgroundColor: palette.night },
    preview: { position: 'absolute', inset: 0 },
    aim: {
        flex: 1,
        alignItems: 'center',
        justifyContent: 'center',
        gap: space.sm,
        padding: space.md,
        paddingBottom: space.sm
    },
    frame: {
        flex: 1,
        width: '100%',
        maxWidth: 360,
        maxHeight: 220,
        marginTop: space.xxl,
        borderRadius: radius.lg,
        // Dims everything outside the frame.
        boxShadow: `0 0 0 1200px ${palette.scrim}`
    },
    corner: { position: 'absolute', width: CORNER, height: CORNER, borderColor: palette.gold },
    topLeft: {
        top: 0,
        left: 0,
        borderTopWidth: CORNER_LINE,
        borderLeftWidth: CORNER_LINE,
        borderTopLeftRadius: radius.lg
    },
    topRight: {
        top: 0,
        right: 0,
        borderTopWidth: CORNER_LINE,
        borderRightWidth: CORNER_LINE,
        borderTopRightRadius: radius.lg
    },
    bottomLeft: {
        bottom: 0,
        left: 0,
        borderBottomWidth: CORNER_LINE,
        borderLeftWidth: CORNER_LINE,
        borderBottomLeftRadius: radius.lg
    },
    bottomRight: {
        bottom: 0,
        right: 0,
        borderBottomWidth: CORNER_LINE,
        borderRightWidth: CORNER_LINE,
        borderBottomRightRadius: radius.lg
    },
    promptRoom: { maxWidth: '100%', minHeight: 52, justifyContent: 'center' },
    prompt: {
        paddingHorizontal: space.md,
        paddingVertical: space.sm,
        borderRadius: radius.lg,
        backgroundColor: palette.strip
    },
    promptText: { flexShrink: 1 },
    zoom: { position: 'absolute', top: space.xs, right: 0, width: 76 },
    controls: { alignItems: 'flex-end', paddingHorizontal: space.sm, paddingBottom: space.md }
}));
