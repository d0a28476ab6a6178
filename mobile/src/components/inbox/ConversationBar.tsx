import { type InboxEntry, listAgents } from '@contract/inbox.contract';
import { type ReactElement, useState } from 'react';

import { useConversationState } from '../../hooks/chat/useChatClient';
import { useConversationActions } from '../../hooks/chat/useInbox';
import { useRead } from '../../hooks/useRead';
import { useUser } from '../../hooks/useUser';
import { inbox } from '../../i18n/inbox';
import { lastSeqOf } from '../../services/chat/transcript';
import { Card } from '../Card';
import { Chip, ChipRow } from '../Chip';
import { ListRow } from '../ListRow';
import { ReadView } from '../ReadView';
import { Sheet } from '../Sheet';

function Colleagues({ holderId, onPick }: { holderId?: string; onPick(agentId: string | null): void }): ReactElement {
    const agents = useRead(listAgents, {}, { staleTime: 0 });
    const user = useUser();
    return (
        <ReadView read={agents}>
            {({ items }) => (
                <Card flush>
                    {items
                        .filter(({ id }) => id !== holderId)
                        .map(({ id, displayName }) => (
                            <ListRow
                                key={id}
                                icon="person-outline"
                                title={id === user?.id ? inbox.you : displayName}
                                onPress={() => onPick(id)}
                            />
                        ))}
                    {holderId && (
                        <ListRow
                            icon="people-outline"
                            tone="quiet"
                            title={inbox.release}
                            detail={inbox.releaseHint}
                            onPress={() => onPick(null)}
                        />
                    )}
                </Card>
            )}
        </ReadView>
    );
}

/** Claim, hand over and resolve. */
export function ConversationBar({ entry }: { entry: InboxEntry }): ReactElement {
    const user = useUser();
    const lastSeqShown = useConversationState(entry.id, ({ messages }) => lastSeqOf(messages));
    const { isBusy, assign, setResolved } = useConversationActions(entry, lastSeqShown);
    const [isHandingOver, setIsHandingOver] = useState(false);
    const isResolved = entry.resolvedAt !== null;

    function handOver(agentId: string | null): void {
        setIsHandingOver(false);
        assign(agentId);
    }

    return (
        <>
            <ChipRow>
                {user && entry.assignee?.id !== user.id && (
                    <Chip
                        icon="hand-left-outline"
                        text={inbox.claim}
                        disabled={isBusy}
                        onPress={() => assign(user.id)}
                    />
                )}
                <Chip
                    icon="swap-horizontal"
                    text={inbox.handOver}
                    disabled={isBusy}
                    onPress={() => setIsHandingOver(true)}
                />
                <Chip
                    icon={isResolved ? 'arrow-undo-outline' : 'checkmark-done'}
                    text={isResolved ? inbox.reopen : inbox.resolve}
                    disabled={isBusy}
                    onPress={() => setResolved(!isResolved)}
                />
            </ChipRow>
            <Sheet visible={isHandingOver} title={inbox.handOver} onClose={() => setIsHandingOver(false)}>
                <Colleagues holderId={entry.assignee?.id} onPick={handOver} />
            </Sheet>
        </>
    );
}
