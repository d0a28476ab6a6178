import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { space } from '../../constants/theme';
import { useStartDownloads } from '../../hooks/manuals/useStartDownloads';
import type { Storage } from '../../hooks/manuals/useStorage';
import { manualsCopy } from '../../i18n/manuals';
import { formatBytes } from '../../utils/format';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Card } from '../Card';
import { ProgressBar } from '../ProgressBar';
import { Column, Row } from '../Stack';

export function StorageSummary({ storage }: { storage: Storage }): ReactElement {
    const { usedBytes, freeBytes, unfinished, downloaded, outdated } = storage;
    const startDownloads = useStartDownloads();
    return (
        <Card style={styles.card}>
            <Column>
                <Row wrap style={styles.total}>
                    <AppText variant="title" tabular>
                        {formatBytes(usedBytes)}
                    </AppText>
                    <AppText variant="small" ink="quiet">
                        {manualsCopy.used(unfinished.length + downloaded.length)}
                    </AppText>
                </Row>
                {freeBytes !== undefined && (
                    <>
                        <ProgressBar progress={usedBytes / (usedBytes + freeBytes)} label={manualsCopy.storageUse} />
                        <AppText variant="small" ink="quiet">
                            {manualsCopy.free(formatBytes(freeBytes))}
                        </AppText>
                    </>
                )}
                {outdated.length > 0 && (
                    <Button
                        title={manualsCopy.updateAll(outdated.length)}
                        icon="cloud-download-outline"
                        onPress={() => startDownloads(outdated)}
                    />
                )}
            </Column>
        </Card>
    );
}

export function DeleteAllButton({ storage }: { storage: Storage }): ReactElement {
    return (
        <Button
            title={manualsCopy.deleteAll}
            look="danger"
            icon="trash-outline"
            style={styles.deleteAll}
            onPress={() => void storage.deleteAll()}
        />
    );
}

const styles = StyleSheet.create({
    deleteAll: { marginTop: space.lg },
    card: { marginBottom: space.md },
    total: { alignItems: 'baseline' }
});
