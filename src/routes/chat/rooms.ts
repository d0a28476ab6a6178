import type { DefaultEventsMap, Server, Socket } from 'socket.io';

import type { ServerEvents } from '../../../contract/chat.contract';
import type { Sender } from '../../services/chat/messages.service';

export interface Member extends Sender {
    name: string;
}

// What clients send is unchecked until it is parsed, so it is not given the contract's types.
export type ChatServer = Server<DefaultEventsMap, ServerEvents, DefaultEventsMap, Member>;
export type ChatSocket = Socket<DefaultEventsMap, ServerEvents, DefaultEventsMap, Member>;

export const AGENTS_ROOM = 'agents';

export const accountRoom = (accountId: string): string => `account:${accountId}`;

export const sessionRoom = (sessionId: string): string => `session:${sessionId}`;

/** Only the server chooses rooms, from the handshake: they are what keeps broadcasts private. */
export function roomsOf({ id, role, sessionId }: Member): string[] {
    return [sessionRoom(sessionId), accountRoom(id), ...(role === 'agent' ? [AGENTS_ROOM] : [])];
}

export function audienceOf(channelId: string): string[] {
    return [accountRoom(channelId), AGENTS_ROOM];
}
