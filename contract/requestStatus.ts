export const REQUEST_KINDS = ['part_id', 'quote'] as const;
export type RequestKind = (typeof REQUEST_KINDS)[number];

export const REQUEST_STATUSES = ['submitted', 'in_progress', 'identified', 'not_found', 'quoted', 'closed'] as const;
export type RequestStatus = (typeof REQUEST_STATUSES)[number];

/** Those that still wait for the team's answer. */
export const OPEN_STATUSES: RequestStatus[] = ['submitted', 'in_progress'];

/** The team's answers. A request keeps the one it got when it is closed. */
export const OUTCOMES = ['identified', 'not_found', 'quoted'] as const satisfies RequestStatus[];
export type Outcome = (typeof OUTCOMES)[number];

const PATHS: Record<RequestKind, Partial<Record<RequestStatus, RequestStatus[]>>> = {
    part_id: {
        submitted: ['in_progress'],
        in_progress: ['identified', 'not_found'],
        identified: ['closed'],
        not_found: ['closed'],
        closed: []
    },
    quote: { submitted: ['in_progress'], in_progress: ['quoted'], quoted: ['closed'], closed: [] }
};

export function statusesOf(kind?: RequestKind): RequestStatus[] {
    return REQUEST_STATUSES.filter((status) => !kind || status in PATHS[kind]);
}

/** Where an agent may move a request from here. */
export function nextStatuses({ kind, status }: { kind: RequestKind; status: RequestStatus }): RequestStatus[] {
    return PATHS[kind][status] ?? [];
}
