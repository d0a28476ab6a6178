import type { Message } from '@contract/chat.contract';

import { chat } from '../../i18n/chat';
import type { KeptPhoto } from '../photos.service';
import type { WriteKind } from '../writes/write';
import type { WriteContext } from '../writes/writeContext';

/** A message as it waits in the write queue. The write's id becomes the message's. */
export interface OutgoingMessage
    extends
        Pick<Message, 'channelId' | 'text'>,
        Partial<Pick<Message, 'imageUrl' | 'part' | 'model' | 'serial' | 'manual' | 'manualSha256' | 'page'>> {
    /** On the device until the message is sent. `imageUrl` is set once it has been uploaded. */
    photo?: KeptPhoto;
    /** The last message that its author had seen. An agent's reply answers none that came after. */
    seenSeq?: number;
}

/** A conversation is one lane, so a text never overtakes the slow photo before it. */
export const messageWrite: WriteKind<OutgoingMessage, WriteContext> = {
    name: 'chat.message',
    laneOf: ({ channelId }) => `chat:${channelId}`,
    describe: ({ photo }) => (photo ? chat.yourPhoto : chat.yourMessage),
    async send({ id, payload }, { uploadPhoto, reportProgress, checkpoint, sendMessage }) {
        const { photo, part, model, manual, ...event } = payload;
        if (photo && !event.imageUrl) {
            event.imageUrl = await uploadPhoto(photo, reportProgress);
            await checkpoint({ ...payload, imageUrl: event.imageUrl });
        }
        // Version 1.1 did not record what was seen, so its replies leave the customer waiting rather than lose them.
        await sendMessage({ seenSeq: 0, ...event, id, partId: part?.id, modelId: model?.id, manualId: manual?.id });
    },
    async release({ photo }, { discardPhoto }) {
        if (photo) await discardPhoto(photo);
    }
};
