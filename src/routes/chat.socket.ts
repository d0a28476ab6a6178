import type { ServerOptions } from 'socket.io';

import type { ServerContext } from './route';

export const socketOptions: Partial<ServerOptions> = { serveClient: false };

export async function serveChat(_context: ServerContext): Promise<void> {}
