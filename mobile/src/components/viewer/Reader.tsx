import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { CONTENT_WIDTH, space } from '../../constants/theme';
import { useManualReader } from '../../hooks/viewer/useManualReader';
import type { OpenManual } from '../../hooks/viewer/useOpenManual';
import type { StartingPoint } from '../../hooks/viewer/useStartingPoint';
import { themedStyles } from '../../hooks/usePalette';
import { manualsCopy } from '../../i18n/manuals';
import { viewer } from '../../i18n/viewer';
import { Callout } from '../Callout';
import { AskInChatButton } from '../chat/AskInChatButton';
import { IconButton } from '../IconButton';
import { DownloadButton } from '../manuals/DownloadButton';
import { DownloadProgress } from '../manuals/DownloadProgress';
import { Screen } from '../Screen';
import { Column, Row } from '../Stack';
import { FindBox, FindSteps } from './FindBar';
import { ManualPages } from './ManualPages';
import { PageScrubber } from './PageScrubber';
import { ReaderSheets } from './ReaderSheets';
import { ReaderTools } from './ReaderTools';
import { RevisionNotice } from './RevisionNotice';

/** A phone on its side is lower than this, and has room for one bar only. */
const ONE_BAR_BELOW_HEIGHT = 480;
const ONE_BAR_FROM_WIDTH = 560;

export interface ReaderProps {
    opened: OpenManual;
    start: StartingPoint;
}

export function Reader({ opened, start }: ReaderProps): ReactElement {
    const styles = useStyles();
    const reader = useManualReader(opened, start);
    const { manual, latest, copy, downloadStatus, find } = reader;
    const { width, height } = useWindowDimensions();
    const isOneBar = height < ONE_BAR_BELOW_HEIGHT && width >= ONE_BAR_FROM_WIDTH;
    const isFinding = find.isOpen && manual.hasText;

    const findHeader = (
        <Row gap="md">
            <Column grow>
                <FindBox find={find} />
            </Column>
            {isOneBar && (
                <Column grow>
                    <FindSteps find={find} />
                </Column>
            )}
        </Row>
    );
    const actions = (
        <Row gap="none">
            {isOneBar && <ReaderTools reader={reader} iconsOnly />}
            <AskInChatButton compact subject={{ manual, page: reader.page }} />
            {downloadStatus !== 'downloaded' && <DownloadButton manual={latest} />}
        </Row>
    );
    const copyNote = downloadStatus === 'outdated' ? manualsCopy.updateAvailable : copy && manualsCopy.downloaded;
    const subtitle = [manual.manufacturer.name, copyNote].filter(Boolean).join(' · ');

    return (
        <Screen
            wide
            title={manual.title}
            subtitle={isFinding || isOneBar ? undefined : subtitle}
            headerContent={isFinding ? findHeader : isOneBar ? <PageScrubber reader={reader} /> : undefined}
            actions={isFinding ? <IconButton icon="close" label={viewer.closeFind} onPress={find.close} /> : actions}
        >
            {isFinding && !isOneBar && (
                <View style={styles.findSteps}>
                    <FindSteps find={find} />
                </View>
            )}
            {find.isOpen && !manual.hasText && (
                <View style={styles.scanned}>
                    <Callout
                        tone="info"
                        icon="scan-outline"
                        message={reader.parts.isBeingRead ? viewer.stillBeingRead : viewer.scanned}
                    />
                </View>
            )}
            <RevisionNotice opened={opened} missed={start.missed} />
            {!isOneBar && <DownloadProgress manual={latest} />}
            <ManualPages reader={reader} />
            {!isOneBar && (
                <View style={styles.bar}>
                    <PageScrubber reader={reader} />
                    <ReaderTools reader={reader} />
                </View>
            )}
            <ReaderSheets reader={reader} />
        </Screen>
    );
}

const useStyles = themedStyles(() => ({
    findSteps: { paddingLeft: space.md, paddingRight: space.md - space.xs },
    scanned: { paddingHorizontal: space.md, paddingBottom: space.sm },
    bar: {
        alignSelf: 'center',
        width: '100%',
        maxWidth: CONTENT_WIDTH,
        paddingHorizontal: space.md,
        paddingBottom: space.xs
    }
}));
