import type { PartSummary } from '@contract/parts.contract';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { space } from '../../constants/theme';
import { AskInChatButton } from '../chat/AskInChatButton';
import { AddToListButton } from '../lists/AddToListButton';
import { Row } from '../Stack';

/** Side by side, or stacked when the text is large. A part that is no longer supplied can only be asked about. */
export function PartActions({ part }: { part: PartSummary }): ReactElement {
    return (
        <Row wrap>
            <AskInChatButton subject={{ part }} style={styles.action} />
            {part.active && <AddToListButton part={part} style={styles.action} />}
        </Row>
    );
}

const styles = StyleSheet.create({
    action: { flexGrow: 1, maxWidth: '100%', paddingHorizontal: space.md - space.xs }
});
