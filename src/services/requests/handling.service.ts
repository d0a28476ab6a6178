import type { RequestChange, SupplierRequest } from '../../../contract/requests.contract';
import {
    nextStatuses,
    type Outcome,
    OUTCOMES,
    type RequestKind,
    type RequestStatus
} from '../../../contract/requestStatus';
import type { Db } from '../../database/schema';
import { Refusal } from '../../errors';
import { enqueuePush } from '../push/push.service';
import { findRequest, type RequestOf } from './reading.service';

const TITLES: Record<RequestKind, string> = { part_id: 'Parts ID request', quote: 'Quote request' };

const NEWS: Record<RequestStatus, string> = {
    submitted: 'We have your request.',
    in_progress: 'We are working on it.',
    identified: 'We have identified your part.',
    not_found: 'We could not identify this part.',
    quoted: 'Your quote is ready.',
    closed: 'This request is now closed.'
};

const inWords = (status: RequestStatus): string => status.replace('_', ' ');

function checkMove(request: SupplierRequest, status: RequestStatus): void {
    const allowed = nextStatuses(request);
    if (status === request.status || allowed.includes(status)) return;
    const ways = allowed.length > 0 ? `can only move to ${allowed.map(inWords).join(' or ')}` : 'cannot move';
    throw new Refusal(409, 'wrong_status', `This request is ${inWords(request.status)}, and ${ways}.`);
}

function outcomeOf(request: SupplierRequest, status: RequestStatus): Outcome | null {
    return OUTCOMES.find((outcome) => outcome === status) ?? request.outcome;
}

function refusePart(message: string): never {
    throw new Refusal(422, 'invalid_part', message, { identifiedPartId: message });
}

/** The part that the request will link once it has this status. */
async function partToLink(
    db: Db,
    request: SupplierRequest,
    status: RequestStatus,
    given?: string | null
): Promise<string | null> {
    if (request.kind === 'quote') return null;
    const outcome = outcomeOf(request, status);
    if (outcome === 'not_found') return given ? refusePart('A part that was not found cannot be linked.') : null;
    if (given && !(await db.selectFrom('parts').select('id').where('id', '=', given).executeTakeFirst())) {
        refusePart('That part is not in the catalogue.');
    }
    const partId = given === undefined ? request.identifiedPartId : given;
    if (status === 'identified' && !partId) refusePart('Link the part before marking this request identified.');
    return partId;
}

/** An agent's change. What it leaves out stays as it is, and a new status is pushed to the customer. */
export async function changeRequest<Kind extends RequestKind>(
    db: Db,
    agentId: string,
    id: string,
    kind: Kind,
    change: RequestChange
): Promise<RequestOf<Kind>> {
    await db.selectFrom('requests').select('id').where('id', '=', id).forUpdate().execute();
    const request: SupplierRequest = await findRequest(db, id, kind);
    const { ownerId } = request;
    if (!ownerId) throw new Refusal(409, 'account_deleted', 'This customer has deleted their account.');

    const { status = request.status, agentNote = request.agentNote, ifRevision = request.revision, isHeld } = change;
    if (ifRevision !== request.revision) {
        throw new Refusal(409, 'request_changed', 'A colleague changed this request while you were working on it.');
    }
    checkMove(request, status);
    const identifiedPartId = await partToLink(db, request, status, change.identifiedPartId);
    const assigneeId = isHeld === undefined ? (request.assignee?.id ?? agentId) : isHeld ? agentId : null;
    await db
        .updateTable('requests')
        .set({ status, outcome: outcomeOf(request, status), identifiedPartId, agentNote: agentNote || null })
        .set({ assigneeId, revision: request.revision + 1 })
        .where('id', '=', id)
        .execute();

    if (status !== request.status) {
        await enqueuePush(db, {
            recipientIds: [ownerId],
            customerId: ownerId,
            title: `${TITLES[kind]} ${request.ref}`,
            body: NEWS[status],
            link: `requests/${request.id}`
        });
    }
    return findRequest(db, id, kind);
}
