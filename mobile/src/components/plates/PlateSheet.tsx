import { useIsFocused } from '@react-navigation/native';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { radius, space } from '../../constants/theme';
import type { PlateScanner } from '../../hooks/plates/usePlateScan';
import { themedStyles, usePalette } from '../../hooks/usePalette';
import { plates as copy } from '../../i18n/plates';
import { ViewerFrame } from '../../platform/ViewerFrame';
import { useReaderProgress } from '../../stores/plateReader.store';
import { AppText } from '../AppText';
import { ProgressBar } from '../ProgressBar';
import { Sheet } from '../Sheet';
import { Column, Row } from '../Stack';
import { PlateFindings, type PlateFindingsProps } from './PlateFindings';

function Working({ isReading }: { isReading: boolean }): ReactElement {
    const styles = useStyles();
    const { brand } = usePalette();
    const { progress } = useReaderProgress();
    const isFetching = !isReading && progress !== undefined;
    return (
        <Column role="status" style={styles.working}>
            <Row gap="md">
                <ActivityIndicator color={brand} aria-hidden />
                <Column gap="none" grow>
                    <AppText variant="strong">{isFetching ? copy.fetching : copy.reading}</AppText>
                    <AppText variant="small" ink="quiet">
                        {isFetching ? copy.fetchingHint : copy.staysHere}
                    </AppText>
                </Column>
            </Row>
            {isFetching && <ProgressBar progress={progress} label={copy.fetching} />}
        </Column>
    );
}

export interface PlateSheetProps extends Pick<PlateFindingsProps, 'onPart' | 'onCode'> {
    plate: PlateScanner;
}

/** A photo being read, and then what it leads to. It also holds the reader's page, out of sight. */
export function PlateSheet({ plate, ...findings }: PlateSheetProps): ReactElement {
    const styles = useStyles();
    const isFocused = useIsFocused();
    const { scan, frame } = plate;
    const photo = scan && (
        <Image
            source={scan.photoUri}
            contentFit="contain"
            cachePolicy="none"
            alt={copy.photo}
            accessibilityLabel={copy.photo}
            style={styles.photo}
        />
    );
    return (
        <>
            {frame && (
                <View aria-hidden style={styles.hidden}>
                    <ViewerFrame key={frame.key} {...frame.props} />
                </View>
            )}
            {scan && (
                <Sheet visible={isFocused} title={copy.title} onClose={plate.close}>
                    {scan.reading || scan.failure ? (
                        <PlateFindings
                            scan={scan}
                            photo={photo}
                            onRetry={() => plate.read(scan.photoUri)}
                            onClose={plate.close}
                            {...findings}
                        />
                    ) : (
                        <>
                            {photo}
                            <Working isReading={frame !== undefined} />
                        </>
                    )}
                </Sheet>
            )}
        </>
    );
}

const useStyles = themedStyles((palette) => ({
    // A WebView with no size, or none on screen, may be paused by the system.
    hidden: { position: 'absolute', width: 1, height: 1, opacity: 0, overflow: 'hidden', pointerEvents: 'none' },
    photo: { height: 200, borderRadius: radius.lg, backgroundColor: palette.night },
    working: { paddingVertical: space.sm }
}));
