import type { ReactElement } from 'react';

import type { Ink } from '../../constants/theme';
import { useIsChatConnected } from '../../hooks/chat/useChatClient';
import type { QueuedWrite } from '../../hooks/useWrites';
import { chat } from '../../i18n/chat';
import { writes } from '../../i18n/writes';
import { formatTime } from '../../utils/format';
import { AppText } from '../AppText';
import { Icon, type IconName } from '../Icon';
import { Row } from '../Stack';

const MARKS = {
    waiting: { text: writes.waiting, icon: 'time-outline', ink: 'quiet' },
    sending: { text: writes.sending, icon: 'arrow-up-circle-outline', ink: 'quiet' },
    sent: { text: chat.sent, icon: 'checkmark', ink: 'quiet' },
    read: { text: chat.read, icon: 'checkmark-done', ink: 'brand' }
} satisfies Record<string, { text: string; icon: IconName; ink: Ink }>;

export interface DeliveryMarkProps {
    createdAt?: string;
    write?: QueuedWrite;
    /** Left out when the message is not from the reader's side. */
    isRead?: boolean;
}

export function DeliveryMark({ createdAt, write, isRead }: DeliveryMarkProps): ReactElement {
    const isConnected = useIsChatConnected();
    const unsentMark = write?.state === 'sending' && isConnected ? MARKS.sending : MARKS.waiting;
    const storedMark = isRead === undefined ? undefined : MARKS[isRead ? 'read' : 'sent'];
    const mark = write ? unsentMark : storedMark;
    return (
        <Row gap="xs">
            {createdAt && (
                <AppText variant="caption" ink="quiet" tabular>
                    {formatTime(createdAt)}
                </AppText>
            )}
            {mark && (
                <>
                    <Icon name={mark.icon} size={14} ink={mark.ink} />
                    <AppText variant="caption" ink={mark.ink}>
                        {mark.text}
                    </AppText>
                </>
            )}
        </Row>
    );
}
