import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '../../constants/theme';
import { useDownload } from '../../hooks/manuals/useDownload';
import type { OpenManual } from '../../hooks/viewer/useOpenManual';
import type { StartingPoint } from '../../hooks/viewer/useStartingPoint';
import { viewer } from '../../i18n/viewer';
import { Button } from '../Button';
import { Callout } from '../Callout';
import { Row } from '../Stack';

export interface RevisionNoticeProps {
    opened: OpenManual;
    missed: StartingPoint['missed'];
}

/** Says when the pages shown are not the download's, or the page wanted could not be found among them. */
export function RevisionNotice({
    opened: { latest, openOlderCopy },
    missed
}: RevisionNoticeProps): ReactElement | null {
    const [isDismissed, setIsDismissed] = useState(false);
    const { status, start } = useDownload(latest);
    if (isDismissed || !(missed || openOlderCopy)) return null;
    const message = missed ? viewer.missedPage[missed.wantedBy](missed.page) : viewer.newerThanDownload;
    return (
        <View role="status" style={styles.frame}>
            <Callout tone={missed ? 'warning' : 'info'} icon="documents-outline" message={message}>
                <Row wrap gap="none" style={styles.actions}>
                    {status === 'outdated' && <Button title={viewer.update} look="plain" onPress={start} />}
                    {openOlderCopy && <Button title={viewer.openDownload} look="plain" onPress={openOlderCopy} />}
                    <Button title={viewer.dismiss} look="plain" onPress={() => setIsDismissed(true)} />
                </Row>
            </Callout>
        </View>
    );
}

const styles = StyleSheet.create({
    frame: { paddingHorizontal: space.md, paddingBottom: space.sm },
    actions: { justifyContent: 'flex-end', marginVertical: -space.sm }
});
