import type { PartSummary } from '@contract/parts.contract';
import { getRequest, type SupplierRequest, updatePartIdRequest, updateQuoteRequest } from '@contract/requests.contract';
import { nextStatuses, type RequestStatus } from '@contract/requestStatus';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { common } from '../../i18n/common';
import { queue } from '../../i18n/requests';
import { callApi } from '../../services/api.service';
import type { RequestFailure } from '../../services/apiClient';
import { queryClient } from '../../services/queryCache.service';
import { refreshReads } from '../../services/reads.service';
import { rememberRequest } from '../../services/requests/requestCache';
import { showToast } from '../../stores/overlays.store';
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
    save(): void;
}

/** An agent's unsaved answer, over the request as the server has it. It is sent at once, not queued: a colleague may move it first. */
export function useRequestHandling(request: SupplierRequest): RequestHandling {
    const agentId = useUser()?.id ?? '';
    const [draft, setDraft] = useState<Partial<Answer>>({});
    const params = { id: request.id };
    const stored: Answer = {
        status: request.status,
        part: request.kind === 'part_id' ? request.identifiedPart : null,
        note: request.agentNote ?? ''
    };
    const statusChoices = [request.status, ...nextStatuses(request)];
    const status = statusChoices.find((choice) => choice === draft.status) ?? stored.status;
    const { part, note } = { ...stored, ...draft };
    const canLinkPart = request.kind === 'part_id' && status !== 'not_found';

    // Only what this agent changed is sent, so that a colleague's change to the rest survives.
    const body = {
        ...(status !== stored.status && { status }),
        ...(note.trim() !== stored.note && { agentNote: note }),
        ...(canLinkPart && part?.id !== stored.part?.id && { identifiedPartId: part?.id ?? null })
    };
    const hasChanges = Object.keys(body).length > 0;
    useLeaveGuard(hasChanges, common.discardChanges);

    const { mutate, reset, isPending, error } = useMutation<SupplierRequest, RequestFailure>({
        networkMode: 'always',
        mutationFn: () =>
            callApi(request.kind === 'quote' ? updateQuoteRequest : updatePartIdRequest, { params, body }),
        onSuccess(saved) {
            if (currentSession()?.user.id === agentId) rememberRequest({ accountId: agentId, queryClient }, saved);
            showToast({ tone: 'success', message: queue.saved });
        },
        onError: () => void refreshReads(getRequest, { params })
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
            setDraft((earlier) => ({ ...earlier, ...change }));
        },
        hasChanges,
        isSaving: isPending,
        partError,
        failure: partError ? undefined : error?.message,
        // What was typed while it saved is kept.
        save: () => mutate(undefined, { onSuccess: () => setDraft((latest) => (latest === draft ? {} : latest)) })
    };
}
