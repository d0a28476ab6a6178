import { type ManualCard, manualCardSchema, type ModelCard, modelCardSchema } from '@contract/chat.contract';
import { type PartSummary, partSummarySchema } from '@contract/parts.contract';
import { useNavigation } from '@react-navigation/native';
import throttle from 'lodash/throttle';

import { machineInHand, useFitmentStore } from '../../stores/machines.store';
import { currentSession } from '../../stores/session.store';
import { useSignInGate } from '../useSignInGate';
import { useUser } from '../useUser';
import { type Attachment, queueMessage } from './useComposer';

export type ChatSubject =
    | { part: PartSummary }
    | { model: ModelCard }
    | { manual: ManualCard & { sha256: string; modelIds?: string[] }; page: number; question?: string };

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

/** A question about a part, or about one of the machine's own manuals, says which machine it is for. */
function machineCardFor(subject: ChatSubject): Attachment {
    const model = useFitmentStore.getState().fitment?.model;
    if (!model) return {};
    const isAboutIt = 'part' in subject || ('manual' in subject && subject.manual.modelIds?.includes(model.id));
    return isAboutIt ? attachmentOf({ model }) : {};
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
        const cards = { ...machineCardFor(subject), ...attachmentOf(subject) };
        const isQueued = await queueMessage({ channelId: user.id, text, ...cards });
        if (isQueued) navigation.navigate('Ask');
    }
    return (subject) => unlessDoubleTap(() => whenSignedIn(() => void ask(subject)));
}
