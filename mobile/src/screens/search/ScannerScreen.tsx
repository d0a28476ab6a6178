import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Callout } from '../../components/Callout';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { CameraUnavailable } from '../../components/search/CameraUnavailable';
import { CodeEntry } from '../../components/search/CodeEntry';
import { MissSheet } from '../../components/search/MissSheet';
import { RecentScansSheet } from '../../components/search/RecentScansSheet';
import { ScanCamera } from '../../components/search/ScanCamera';
import { Column } from '../../components/Stack';
import { space } from '../../constants/theme';
import { useCameraAccess } from '../../hooks/search/useCameraAccess';
import { useScanner } from '../../hooks/search/useScanner';
import { scanner as copy } from '../../i18n/scanner';
import type { ScreenProps } from '../../navigation/params';

export function ScannerScreen({ navigation, route }: ScreenProps<'Scanner'>): ReactElement {
    const scanner = useScanner();
    const camera = useCameraAccess();
    const isFocused = useIsFocused();
    const showsRecent = route.params?.recent === 'open';
    const isUncovered = isFocused && !showsRecent;
    const recentButton = (
        <IconButton icon="time-outline" label={copy.recent} onPress={() => navigation.setParams({ recent: 'open' })} />
    );
    return (
        <Screen title={copy.title} actions={recentButton}>
            <Column grow style={styles.content}>
                <CodeEntry isListening={isUncovered && !scanner.miss} onCode={scanner.lookUp} />
                <Callout tone="warning" message={scanner.pictureFailure} />
                {camera.state === 'denied' || camera.state === 'failed' ? (
                    <CameraUnavailable camera={camera} scanner={scanner} />
                ) : (
                    <ScanCamera
                        isLive={isUncovered && camera.state === 'granted'}
                        scanner={scanner}
                        onFailure={camera.onFailure}
                    />
                )}
            </Column>
            <MissSheet scanner={scanner} />
            <RecentScansSheet
                visible={showsRecent}
                onPick={scanner.lookUp}
                onClose={() => navigation.setParams({ recent: undefined })}
            />
        </Screen>
    );
}

const styles = StyleSheet.create({ content: { paddingHorizontal: space.md, paddingBottom: space.md } });
