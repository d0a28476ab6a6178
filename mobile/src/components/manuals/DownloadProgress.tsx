import type { Manual } from '@contract/manuals.contract';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { space } from '../../constants/theme';
import { useDownload } from '../../hooks/manuals/useDownload';
import { manualsCopy } from '../../i18n/manuals';
import { formatBytes } from '../../utils/format';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Callout } from '../Callout';
import { IconButton } from '../IconButton';
import { ProgressBar } from '../ProgressBar';
import { Column, Row } from '../Stack';

/** How far a download has come, or why it failed. Nothing when there is none. */
export function DownloadProgress({ manual }: { manual: Manual }): ReactElement | null {
    const { status, fault, receivedBytes, totalBytes, start, startOnMobileData, cancel } = useDownload(manual);
    if (status === 'none' || status === 'downloaded' || status === 'outdated') return null;
    const amount = manualsCopy.amountOf(formatBytes(receivedBytes), formatBytes(totalBytes));
    return (
        <Column gap="none" style={styles.frame}>
            <Row gap="xs">
                <Column gap="xs" grow>
                    {status === 'failed' ? (
                        <Callout message={fault && manualsCopy.faults[fault]} />
                    ) : (
                        <>
                            <ProgressBar
                                progress={receivedBytes / totalBytes}
                                label={manualsCopy.progressOf(manual.title)}
                            />
                            <AppText variant="caption" ink="quiet" tabular>
                                {manualsCopy.transfer[status]} · {amount}
                            </AppText>
                        </>
                    )}
                </Column>
                <IconButton icon="close" label={manualsCopy.cancelOne(manual.title)} ink="quiet" onPress={cancel} />
            </Row>
            {status === 'failed' && <Button title={manualsCopy.retry} look="plain" icon="refresh" onPress={start} />}
            {status === 'noWifi' && (
                <Button title={manualsCopy.useMobileData} look="plain" onPress={startOnMobileData} />
            )}
        </Column>
    );
}

const styles = StyleSheet.create({
    frame: { paddingLeft: space.md - space.xs, paddingRight: space.xs, paddingBottom: space.xs }
});
