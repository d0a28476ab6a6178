import type { Agent, InboxView } from '@contract/inbox.contract';

export const inbox = {
    title: 'Inbox',
    subtitle: (waiting: number): string =>
        waiting === 0 ? 'Nobody is waiting' : `${waiting} ${waiting === 1 ? 'customer is' : 'customers are'} waiting`,
    search: 'Search customers and messages',
    views: { needs_reply: 'Needs reply', mine: 'Mine', all: 'All', resolved: 'Resolved' } satisfies Record<
        InboxView,
        string
    >,
    empty: {
        needs_reply: { title: 'All answered', hint: 'New messages appear here as they come.' },
        mine: { title: 'You hold no conversations', hint: 'Claim one, or reply to it, and it is yours.' },
        all: { title: 'No conversations yet', hint: 'They appear here when a customer writes.' },
        resolved: { title: 'Nothing resolved yet', hint: 'Resolve a conversation when it needs nothing more.' }
    } satisfies Record<InboxView, object>,
    noMatch: {
        title: 'No conversation matches',
        hint: 'Try a name, a company, a part number or words from a message.'
    },
    chooseOne: 'Choose a conversation',
    chooseOneHint: 'Enter sends a reply. Shift and Enter starts a new line.',
    teamPreview: (text: string): string => `Team: ${text}`,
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
