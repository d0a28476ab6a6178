import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Callout } from '../../components/Callout';
import { IconButton } from '../../components/IconButton';
import { MachineBar } from '../../components/machines/MachineBar';
import { PlateSheet } from '../../components/plates/PlateSheet';
import { Screen } from '../../components/Screen';
import { CameraUnavailable } from '../../components/search/CameraUnavailable';
import { CodeEntry } from '../../components/search/CodeEntry';
import { MissSheet } from '../../components/search/MissSheet';
import { RecentScansSheet } from '../../components/search/RecentScansSheet';
import { ScanCamera } from '../../components/search/ScanCamera';
import { ScanIntoList } from '../../components/search/ScanIntoList';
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
                <MachineBar />
                <CodeEntry
                    key={scanner.list?.id}
                    isListening={isUncovered && !scanner.miss && !scanner.plate.scan}
                    onCode={scanner.lookUp}
                />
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
                <ScanIntoList scanner={scanner} />
            </Column>
            <PlateSheet plate={scanner.plate} onPart={scanner.takePart} onCode={scanner.lookUp} />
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
