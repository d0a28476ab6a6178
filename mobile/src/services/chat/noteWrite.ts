import { addNote, listNotes, type Note } from '@contract/inbox.contract';
import uniqBy from 'lodash/uniqBy';

import { inbox } from '../../i18n/inbox';
import type { WriteKind } from '../writes/write';
import type { WriteContext } from '../writes/writeContext';

export interface OutgoingNote {
    channelId: string;
    text: string;
}

export const noteWrite: WriteKind<OutgoingNote, WriteContext> = {
    name: 'chat.note',
    laneOf: ({ channelId }) => `notes:${channelId}`,
    describe: () => inbox.yourNote,
    async send({ id, payload }, { call, accountId, queryClient }) {
        const params = { id: payload.channelId };
        const note = await call(addNote, { params, body: { id, text: payload.text } }, id);
        queryClient.setQueryData<{ items: Note[] }>(
            [accountId, listNotes.path, { params }],
            (notes) => notes && { ...notes, items: uniqBy([...notes.items, note], 'id') }
        );
    }
};
