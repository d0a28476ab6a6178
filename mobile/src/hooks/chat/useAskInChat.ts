import { type ManualCard, manualCardSchema, type ModelCard, modelCardSchema } from '@contract/chat.contract';
import { type PartSummary, partSummarySchema } from '@contract/parts.contract';
import { useNavigation } from '@react-navigation/native';
import throttle from 'lodash/throttle';

import { machineInHand } from '../../stores/machines.store';
import { currentSession } from '../../stores/session.store';
import { useSignInGate } from '../useSignInGate';
import { useUser } from '../useUser';
import { type Attachment, queueMessage } from './useComposer';

export type ChatSubject =
    | { part: PartSummary }
    | { model: ModelCard }
    | { manual: ManualCard & { sha256: string }; page: number; question?: string };

const DOUBLE_TAP_MS = 700;

/** Only what the card shows: a whole model with its parts is too much to queue. */
export function attachmentOf(subject: ChatSubject): Attachment {
    if ('part' in subject) return { part: partSummarySchema.parse(subject.part) };
    if ('model' in subject) {
        const machine = machineInHand();
        const serial = (machine?.modelId === subject.model.id && machine.serial) || undefined;
        return { model: modelCardSchema.parse(subject.model), serial };
    }
    return { manual: manualCardSchema.parse(subject.manual), manualSha256: subject.manual.sha256, page: subject.page };
}

const unlessDoubleTap = throttle((action: () => void) => action(), DOUBLE_TAP_MS, { trailing: false });

/** Sends a card into the customer's conversation and opens it. Agents have no conversation of their own, and get nothing. */
export function useAskInChat(): ((subject: ChatSubject) => void) | undefined {
    const navigation = useNavigation();
    const whenSignedIn = useSignInGate();
    if (useUser()?.role === 'agent') return undefined;

    async function ask(subject: ChatSubject): Promise<void> {
        const user = currentSession()?.user;
        if (user?.role !== 'customer') return;
        const text = ('manual' in subject && subject.question) || '';
        const isQueued = await queueMessage({ channelId: user.id, text, ...attachmentOf(subject) });
        if (isQueued) navigation.navigate('Ask');
    }
    return (subject) => unlessDoubleTap(() => whenSignedIn(() => void ask(subject)));
}
