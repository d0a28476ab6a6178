import type { Agent, InboxView } from '@contract/inbox.contract';

export const inbox = {
    title: 'Inbox',
    subtitle: (waiting: number): string =>
        waiting === 0 ? 'Nobody is waiting' : `${waiting} ${waiting === 1 ? 'customer is' : 'customers are'} waiting`,
    search: 'Search customers and messages',
    views: {
        needs_reply: 'Needs reply',
        mine: 'Mine',
        all: 'All',
        snoozed: 'Snoozed',
        resolved: 'Resolved'
    } satisfies Record<InboxView, string>,
    empty: {
        needs_reply: { title: 'All answered', hint: 'New messages appear here as they come.' },
        mine: { title: 'You hold no conversations', hint: 'Claim one, or reply to it, and it is yours.' },
        all: { title: 'No conversations yet', hint: 'They appear here when a customer writes.' },
        snoozed: { title: 'Nothing is snoozed', hint: 'Snooze a conversation to put it aside until later.' },
        resolved: { title: 'Nothing resolved yet', hint: 'Resolve a conversation when it needs nothing more.' }
    } satisfies Record<InboxView, object>,
    noMatch: {
        title: 'No conversation matches',
        hint: 'Try a name, a company, a phone or part number, or words from a message or note.'
    },
    chooseOne: 'Choose a conversation',
    chooseOneHint: 'Enter sends a reply. Shift and Enter starts a new line.',
    teamPreview: (text: string): string => `Team: ${text}`,
    notePreview: (text: string): string => `Note: ${text}`,
    noneFiltered: { title: 'No conversation here', hint: 'Choose another view, holder or label.' },
    anyHolder: 'Any holder',
    heldBy: 'Held by',
    anyLabel: 'Any label',
    away: 'Away',
    goAway: 'Set away',
    goAwayQuestion: {
        title: 'Set yourself as away?',
        message: 'Your conversations return to the team, and none can be handed to you until you are back.',
        confirmLabel: 'I am away'
    },
    awayHint: 'You are away. New messages go to the rest of the team.',
    comeBack: 'I am back',
    snooze: 'Snooze',
    snoozeHint: "The customer's next message always brings it back.",
    snoozeTimes: { hour: 'In an hour', hours: 'In three hours', tomorrow: 'Next working day', week: 'Next week' },
    untilNextMessage: 'Until the customer writes',
    snoozed: (until: string | undefined): string => `Snoozed until ${until ?? 'they write'}`,
    wake: 'Unsnooze',
    followUp: 'Back from snooze',
    labels: 'Labels',
    newLabel: 'New label',
    addLabel: 'Add',
    takeQuestion: (holder: string): Record<'title' | 'message' | 'confirmLabel', string> => ({
        title: `Take this from ${holder}?`,
        message: 'They may be answering it now. They will be told.',
        confirmLabel: 'Take it'
    }),
    refusedElsewhere: 'A reply or note was not sent',
    requests: 'Requests',
    noRequests: 'They have sent no requests.',
    machines: 'Machines',
    noMachines: 'They have saved no machines.',
    serial: (serial: string): string => `Serial ${serial}`,
    waitingSince: (age: string): string => `Asked ${age}`,
    unsent: 'Reply not sent',
    resolved: 'Resolved',
    you: 'You',
    holder: (assignee: Agent | null, readerId: string | undefined): string =>
        assignee ? `With ${assignee.id === readerId ? 'you' : assignee.displayName}` : 'Unclaimed',
    claim: 'Claim',
    handOver: 'Hand over',
    release: 'Nobody',
    releaseHint: 'Any agent can claim it, and all are told of new messages',
    resolve: 'Resolve',
    reopen: 'Reopen',
    details: 'Customer details',
    note: 'Private note',
    notePlaceholder: 'Only the team sees this',
    yourNote: 'Your note',
    addNote: 'Add note',
    noteBy: (name: string): string => `Private note by ${name}`,
    savedReplies: 'Saved replies',
    filterReplies: 'Filter saved replies',
    noReplies: { title: 'No saved replies here', hint: 'Save what you type often. The whole team can use it.' },
    newReply: 'New saved reply',
    replyTitle: 'Title',
    replyText: 'Reply',
    deleteReply: (title: string): string => `Delete ${title}`,
    deleteReplyQuestion: {
        title: 'Delete this saved reply?',
        message: 'It goes for the whole team.',
        confirmLabel: 'Delete'
    },
    shareManual: 'Share a manual',
    manualPage: (pages: number): string => `Open at page (1 to ${pages})`,
    noSuchPage: (pages: number): string => `Enter a page from 1 to ${pages}`,
    sendManual: 'Send manual'
};
