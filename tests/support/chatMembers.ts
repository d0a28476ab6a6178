import type { Role } from '../../contract/accounts.contract';
import { type ChatConnection, connectChat } from './chatSockets';
import type { TestServer } from './testServer';

/** Gives a function that makes an account with an open socket. The sockets close after each test. */
export function chatMembers(server: TestServer) {
    const connections: ChatConnection[] = [];
    afterEach(() => connections.splice(0).forEach((connection) => connection.close()));

    return async function join(role: Role = 'customer', details = {}) {
        const account = await server.account(role, details);
        const connection = await connectChat(server.url, account.token);
        connections.push(connection);
        return { ...account, ...connection, id: account.user.id };
    };
}
