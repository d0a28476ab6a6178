import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { space } from '../../constants/theme';
import { fetchFailureOf, fetchReaderIfWanted } from '../../hooks/plates/usePlateScan';
import { plates as copy } from '../../i18n/plates';
import { removeReader, sizeOfReader } from '../../services/plates/readerFiles.service';
import { showFailure, showToast } from '../../stores/overlays.store';
import { usePlateReaderStore, useReaderProgress } from '../../stores/plateReader.store';
import { formatBytes } from '../../utils/format';
import { Card } from '../Card';
import { IconButton } from '../IconButton';
import { ListRow } from '../ListRow';

function download(): void {
    fetchReaderIfWanted().catch((error: unknown) =>
        showToast({ tone: 'danger', message: copy.failures[fetchFailureOf(error)] })
    );
}

/** For Storage: whether the plate reader is on the device, and a way to change that. */
export function PlateReaderRow(): ReactElement {
    const { files } = usePlateReaderStore();
    const { progress } = useReaderProgress();
    const state = files ? copy.kept(formatBytes(sizeOfReader(files))) : copy.notKept;
    const button = files ? (
        <IconButton
            icon="trash-outline"
            label={copy.removeReader}
            onPress={() => void removeReader().catch(showFailure)}
        />
    ) : (
        <IconButton icon="download-outline" label={copy.fetchReader} onPress={download} />
    );
    return (
        <Card flush style={styles.card}>
            <ListRow
                icon="scan-outline"
                title={copy.reader}
                detail={progress === undefined ? state : copy.fetched(progress)}
                trailing={progress === undefined && button}
            />
        </Card>
    );
}

const styles = StyleSheet.create({ card: { marginBottom: space.md } });
