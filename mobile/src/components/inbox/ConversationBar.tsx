import type { InboxEntry } from '@contract/inbox.contract';
import { type ReactElement, useState } from 'react';

import { useConversationActions } from '../../hooks/chat/useInbox';
import { useTeam } from '../../hooks/chat/useTeam';
import { useUser } from '../../hooks/useUser';
import { inbox } from '../../i18n/inbox';
import { Card } from '../Card';
import { Chip, ChipRow } from '../Chip';
import { ListRow } from '../ListRow';
import { ReadView } from '../ReadView';
import { Sheet } from '../Sheet';
import { LabelChoices } from './LabelChoices';
import { SnoozeChoices } from './SnoozeChoices';

function Colleagues({ holderId, onPick }: { holderId?: string; onPick(agentId: string | null): void }): ReactElement {
    const agents = useTeam();
    const user = useUser();
    return (
        <ReadView read={agents}>
            {(items) => (
                <Card flush>
                    {items
                        .filter(({ id }) => id !== holderId)
                        .map(({ id, displayName, isAway }) => (
                            <ListRow
                                key={id}
                                icon="person-outline"
                                title={id === user?.id ? inbox.you : displayName}
                                detail={isAway ? inbox.away : undefined}
                                disabled={isAway}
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

/** Claim, hand over, resolve, snooze and label. */
export function ConversationBar({ entry }: { entry: InboxEntry }): ReactElement {
    const user = useUser();
    const actions = useConversationActions(entry);
    const { isBusy, assign, setResolved, snooze } = actions;
    const [sheet, setSheet] = useState<'hand over' | 'snooze' | 'labels'>();
    const closeSheet = (): void => setSheet(undefined);
    const isResolved = entry.resolvedAt !== null;

    function snoozeUntil(until: string): void {
        closeSheet();
        snooze(until);
    }

    return (
        <>
            <ChipRow>
                {user && entry.assignee?.id !== user.id && (
                    <Chip
                        icon="hand-left-outline"
                        text={inbox.claim}
                        disabled={isBusy}
                        onPress={() => void assign(user.id)}
                    />
                )}
                <Chip
                    icon="swap-horizontal"
                    text={inbox.handOver}
                    disabled={isBusy}
                    onPress={() => setSheet('hand over')}
                />
                <Chip
                    icon={isResolved ? 'arrow-undo-outline' : 'checkmark-done'}
                    text={isResolved ? inbox.reopen : inbox.resolve}
                    disabled={isBusy}
                    onPress={() => setResolved(!isResolved)}
                />
                <Chip
                    icon="alarm-outline"
                    text={entry.snoozedAt ? inbox.wake : inbox.snooze}
                    disabled={isBusy}
                    onPress={() => (entry.snoozedAt ? snooze(null) : setSheet('snooze'))}
                />
                <Chip icon="pricetag-outline" text={inbox.labels} onPress={() => setSheet('labels')} />
            </ChipRow>
            <Sheet visible={sheet === 'hand over'} title={inbox.handOver} onClose={closeSheet}>
                <Colleagues holderId={entry.assignee?.id} onPick={(agentId) => void assign(agentId).then(closeSheet)} />
            </Sheet>
            <Sheet visible={sheet === 'snooze'} title={inbox.snooze} onClose={closeSheet}>
                <SnoozeChoices onPick={snoozeUntil} />
            </Sheet>
            <Sheet visible={sheet === 'labels'} title={inbox.labels} onClose={closeSheet}>
                <LabelChoices labels={entry.labels} actions={actions} />
            </Sheet>
        </>
    );
}
