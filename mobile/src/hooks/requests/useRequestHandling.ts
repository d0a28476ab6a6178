import type { PartSummary } from '@contract/parts.contract';
import {
    getRequest,
    type RequestChange,
    type SupplierRequest,
    updatePartIdRequest,
    updateQuoteRequest
} from '@contract/requests.contract';
import { nextStatuses, type RequestStatus } from '@contract/requestStatus';
import { useMutation } from '@tanstack/react-query';
import get from 'lodash/get';
import isEmpty from 'lodash/isEmpty';
import isMatch from 'lodash/isMatch';
import { useState } from 'react';

import { common } from '../../i18n/common';
import { queue } from '../../i18n/requests';
import { callApi } from '../../services/api.service';
import type { RequestFailure } from '../../services/apiClient';
import { queryClient } from '../../services/queryCache.service';
import { rememberRequest } from '../../services/requests/requestCache';
import { showFailure, showToast } from '../../stores/overlays.store';
import { currentSession } from '../../stores/session.store';
import { useLeaveGuard } from '../useLeaveGuard';
import { useUser } from '../useUser';

interface Answer {
    status: RequestStatus;
    part: PartSummary | null;
    note: string;
}

export interface RequestHandling extends Answer {
    statusChoices: RequestStatus[];
    canLinkPart: boolean;
    edit(change: Partial<Answer>): void;
    hasChanges: boolean;
    isSaving: boolean;
    partError: string | undefined;
    failure: string | undefined;
    /** A colleague saved first, so this agent's save was refused. */
    isOvertaken: boolean;
    setHeld(isHeld: boolean): void;
    save(): void;
}

/** An agent's unsaved answer, over the request as the server has it. It is sent at once, not queued: a colleague may move it first. */
export function useRequestHandling(request: SupplierRequest): RequestHandling {
    const agentId = useUser()?.id ?? '';
    const [draft, setDraft] = useState<Partial<Answer>>({});
    // The revision that this agent had in front of them when they began, or when they were last told of a newer one.
    const [seenRevision, setSeenRevision] = useState<number>();
    const [isOvertaken, setIsOvertaken] = useState(false);
    const params = { id: request.id };
    const stored: Answer = {
        status: request.status,
        part: request.kind === 'part_id' ? request.identifiedPart : null,
        note: request.agentNote ?? ''
    };
    const statusChoices = [request.status, ...nextStatuses(request)];
    const status = statusChoices.find((choice) => choice === draft.status) ?? stored.status;
    const { part, note } = { ...stored, ...draft };
    const canLinkPart = request.kind === 'part_id' && status !== 'not_found' && request.outcome !== 'not_found';

    // Only what this agent changed is sent, so that a colleague's change to the rest survives.
    const body = {
        ...(status !== stored.status && { status }),
        ...(note.trim() !== stored.note && { agentNote: note.trim() || null }),
        ...(canLinkPart && part?.id !== stored.part?.id && { identifiedPartId: part?.id ?? null })
    };
    const hasChanges = Object.keys(body).length > 0;
    useLeaveGuard(hasChanges, common.discardChanges);

    async function send(change: RequestChange): Promise<SupplierRequest> {
        const remember = (latest: SupplierRequest): SupplierRequest => {
            if (currentSession()?.user.id === agentId) rememberRequest({ accountId: agentId, queryClient }, latest);
            setSeenRevision(latest.revision);
            return latest;
        };
        const endpoint = request.kind === 'quote' ? updateQuoteRequest : updatePartIdRequest;
        const ifRevision = isEmpty(draft) ? request.revision : seenRevision;
        try {
            const saved = await callApi(endpoint, { params, body: { ...change, ifRevision } });
            setIsOvertaken(false);
            return remember(saved);
        } catch (failure) {
            if (get(failure, 'status') !== 409) throw failure;
            const latest = remember(await callApi(getRequest, { params }));
            // A save whose answer was lost is refused when it is repeated, although no colleague did anything.
            const { isHeld, ...answer } = change;
            const isHeldAsAsked = isHeld === undefined || latest.assignee?.id === (isHeld ? agentId : undefined);
            const isSaved = latest.revision - 1 === ifRevision && isHeldAsAsked && isMatch(latest, answer);
            setIsOvertaken(!isSaved);
            if (isSaved) return latest;
            throw failure;
        }
    }

    const { mutate, reset, isPending, error } = useMutation<SupplierRequest, RequestFailure, RequestChange>({
        networkMode: 'always',
        mutationFn: send,
        onSuccess: () => showToast({ tone: 'success', message: queue.saved })
    });
    const partError = error?.fields?.identifiedPartId;

    return {
        status,
        part,
        note,
        statusChoices,
        canLinkPart,
        edit(change) {
            if (error) reset();
            if (isEmpty(draft)) setSeenRevision(request.revision);
            setDraft((earlier) => ({ ...earlier, ...change }));
        },
        hasChanges,
        isSaving: isPending,
        partError,
        failure: partError || error?.status === 409 ? undefined : error?.message,
        isOvertaken,
        setHeld: (isHeld) => mutate({ isHeld }, { onError: showFailure }),
        // What was typed while it saved is kept.
        save: () => mutate(body, { onSuccess: () => setDraft((latest) => (latest === draft ? {} : latest)) })
    };
}
