import type { Agent, InboxEntry } from '@contract/inbox.contract';
import type { ReactElement } from 'react';

import { useNow } from '../../hooks/useNow';
import { useUser } from '../../hooks/useUser';
import { inbox } from '../../i18n/inbox';
import { formatAge, formatDayAndTime } from '../../utils/format';
import { Tag } from '../Tag';

export function HolderTag({ assignee }: { assignee: Agent | null }): ReactElement {
    const readerId = useUser()?.id;
    const text = inbox.holder(assignee, readerId);
    if (!assignee) return <Tag icon="person-outline" text={text} />;
    return <Tag icon="person" tone={assignee.id === readerId ? 'brand' : 'info'} text={text} />;
}

/** A conversation's state, holder and labels. */
export function ConversationTags({ entry }: { entry: InboxEntry }): ReactElement {
    // An entry that version 1.1 stored has no labels.
    const { waitingSince, isFollowUp, snoozedAt, snoozedUntil, resolvedAt, assignee, labels = [] } = entry;
    const now = useNow();
    return (
        <>
            {waitingSince && !snoozedAt && (
                <Tag
                    icon="time"
                    tone="warning"
                    text={isFollowUp ? inbox.followUp : inbox.waitingSince(formatAge(waitingSince, now))}
                />
            )}
            {snoozedAt && (
                <Tag
                    icon="alarm"
                    tone="info"
                    text={inbox.snoozed(snoozedUntil ? formatDayAndTime(snoozedUntil) : undefined)}
                />
            )}
            {resolvedAt && <Tag icon="checkmark-circle" tone="success" text={inbox.resolved} />}
            <HolderTag assignee={assignee} />
            {labels.map((label) => (
                <Tag key={label} icon="pricetag" text={label} />
            ))}
        </>
    );
}
