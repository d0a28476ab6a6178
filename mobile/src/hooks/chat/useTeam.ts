import {
    dismissInboxNotice,
    type InboxNotice,
    listAgents,
    listInboxNotices,
    type TeamMember
} from '@contract/inbox.contract';
import noop from 'lodash/noop';
import { useEffect, useRef } from 'react';

import { inbox } from '../../i18n/inbox';
import { callApi } from '../../services/api.service';
import { linkToConversation } from '../../services/chat/chatNotices';
import { setAway } from '../../services/chat/inbox.service';
import { notifyHiddenTab } from '../../services/notifications.service';
import { refreshReads } from '../../services/reads.service';
import { askToConfirm, showFailure } from '../../stores/overlays.store';
import { type Read, useRead } from '../useRead';
import { useUser } from '../useUser';

const NO_NOTICES: InboxNotice[] = [];

export function useTeam(): Read<TeamMember[]> {
    const read = useRead(listAgents, {}, { staleTime: 0 });
    return { ...read, data: read.data?.items };
}

export function useIsAway(): boolean {
    const agentId = useUser()?.id;
    return useTeam().data?.find(({ id }) => id === agentId)?.isAway ?? false;
}

export async function confirmAway(): Promise<void> {
    if (await askToConfirm(inbox.goAwayQuestion)) await setAway(true).catch(showFailure);
}

export function comeBack(): void {
    setAway(false).catch(showFailure);
}

/** The conversations that colleagues have handed to this agent or taken from them. */
export function useInboxNotices(): InboxNotice[] {
    return useRead(listInboxNotices, {}, { enabled: useUser()?.role === 'agent' }).data?.items ?? NO_NOTICES;
}

/** One that cannot be dismissed just now stays, which does no harm. */
export function dismissNotice(channelId: string): void {
    callApi(dismissInboxNotice, { params: { id: channelId } }).then(() => refreshReads(listInboxNotices), noop);
}

/** A browser gets no push, so a hidden tab raises a notification of its own for each new notice. */
export function useNoticesInHiddenTab(): void {
    const notices = useInboxNotices();
    const toldUpTo = useRef('');
    useEffect(() => {
        for (const { channelId, text } of notices.filter(({ createdAt }) => createdAt > toldUpTo.current)) {
            notifyHiddenTab({ title: inbox.title, body: text, link: linkToConversation('agent', channelId) });
        }
        toldUpTo.current = notices[0]?.createdAt ?? '';
    }, [notices]);
}
