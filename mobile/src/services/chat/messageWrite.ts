import type { Message } from '@contract/chat.contract';

import type { SendTools, WriteKind } from '../writes/write';
import type { ChatClient } from './chatClient';

/** A message as it waits in the write queue. The write's id becomes the message's. */
export interface OutgoingMessage<Photo>
    extends
        Pick<Message, 'channelId' | 'text'>,
        Partial<Pick<Message, 'imageUrl' | 'part' | 'model' | 'manual' | 'page'>> {
    /** On the device until the message is sent. `imageUrl` is set once it has been uploaded. */
    photo?: Photo;
}

export interface MessagePorts<Photo, Context> {
    chatOf(context: Context): Pick<ChatClient, 'send'>;
    uploadPhoto(photo: Photo, tools: Context & SendTools<OutgoingMessage<Photo>>): Promise<string>;
    discardPhoto(photo: Photo): Promise<void>;
}

/** A conversation is one lane, so a text never overtakes the slow photo before it. */
export function messageWriteKind<Photo, Context>(
    ports: MessagePorts<Photo, Context>
): WriteKind<OutgoingMessage<Photo>, Context> {
    return {
        name: 'chat.message',
        laneOf: ({ channelId }) => `chat:${channelId}`,
        async send({ id, payload }, tools) {
            const { photo, part, model, manual, ...event } = payload;
            if (photo && !event.imageUrl) {
                event.imageUrl = await ports.uploadPhoto(photo, tools);
                await tools.checkpoint({ ...payload, imageUrl: event.imageUrl });
            }
            await ports
                .chatOf(tools)
                .send({ ...event, id, partId: part?.id, modelId: model?.id, manualId: manual?.id });
        },
        async release({ photo }) {
            if (photo) await ports.discardPhoto(photo);
        }
    };
}
