import type { Manual } from '@contract/manuals.contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { space } from '../../constants/theme';
import { useDownload } from '../../hooks/manuals/useDownload';
import { countOf } from '../../i18n/common';
import { manualsCopy } from '../../i18n/manuals';
import { formatBytes } from '../../utils/format';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { IconButton } from '../IconButton';
import { Column, Row } from '../Stack';
import { Tag } from '../Tag';
import { Touchable } from '../Touchable';
import { DownloadButton } from './DownloadButton';
import { DownloadProgress } from './DownloadProgress';
import { ManualLine } from './ManualLine';

export function ManualFacts({ manual }: { manual: Manual }): ReactElement {
    const facts = [manualsCopy.types[manual.type], countOf(manual.pages, 'page'), formatBytes(manual.sizeBytes)];
    return (
        <AppText variant="caption" ink="quiet" tabular>
            {facts.map((fact) => fact.replaceAll(' ', '\u00a0')).join(' · ')}
        </AppText>
    );
}

/** Nothing unless the device has a download that the library no longer does. */
export function WithdrawnTag({ manual }: { manual: Manual }): ReactElement | null {
    if (!useDownload(manual).copy?.isWithdrawn) return null;
    return <Tag icon="remove-circle-outline" tone="warning" text={manualsCopy.withdrawn} />;
}

/** Opens the manual, and carries its download. */
export function ManualCard({ manual }: { manual: Manual }): ReactElement {
    const navigation = useNavigation();
    const { status, copy, remove } = useDownload(manual);
    const opening = copy?.manual ?? manual;
    return (
        <Card flush>
            <Row gap="none" style={styles.top}>
                <Touchable style={styles.opener} onPress={() => navigation.navigate('Manual', { id: manual.id })}>
                    <ManualLine manual={manual}>
                        <ManualFacts manual={opening} />
                        <Row gap="xs" wrap>
                            {copy && <Tag icon="checkmark-circle" tone="success" text={manualsCopy.downloaded} />}
                            {status === 'outdated' && (
                                <Tag icon="arrow-up-circle" tone="info" text={manualsCopy.updateAvailable} />
                            )}
                            <WithdrawnTag manual={manual} />
                            {!opening.hasText && <Tag icon="image-outline" text={manualsCopy.scanned} />}
                        </Row>
                    </ManualLine>
                </Touchable>
                <Column gap="none" style={styles.actions}>
                    {status !== 'failed' && <DownloadButton manual={manual} />}
                    {status === 'outdated' && (
                        <IconButton
                            icon="trash-outline"
                            label={manualsCopy.deleteOne(manual.title)}
                            ink="quiet"
                            onPress={remove}
                        />
                    )}
                </Column>
            </Row>
            <DownloadProgress manual={manual} />
        </Card>
    );
}

const styles = StyleSheet.create({
    top: { alignItems: 'stretch' },
    opener: { flex: 1, padding: space.md - space.xs, paddingRight: space.xs },
    actions: { justifyContent: 'center', paddingRight: space.xs }
});
