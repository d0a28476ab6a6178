import { once } from 'node:events';
import { type AddressInfo, connect, createServer, type Socket } from 'node:net';

/** A network between test clients and the test's own server on loopback, which can be made to fail. */
export async function startFaultyLink(serverUrl: string) {
    const connections = new Set<{ client: Socket; server: Socket }>();
    let isDown = false;
    let hangUpsLeft = 0;

    const listener = createServer({ noDelay: true }, (client) => {
        if (isDown) return void client.destroy();
        const server = connect({ host: '127.0.0.1', port: Number(new URL(serverUrl).port), noDelay: true });
        const connection = { client, server };
        connections.add(connection);
        client.pipe(server).pipe(client);
        if (hangUpsLeft > 0) {
            hangUpsLeft--;
            server
                .unpipe(client)
                .once('data', (answer) => client.end(`${String(answer).split('\r\n\r\n')[0]}\r\n\r\n`));
            server.resume();
        }
        for (const end of [client, server]) {
            end.on('error', () => undefined).on('close', () => {
                connections.delete(connection);
                client.destroy();
                server.destroy();
            });
        }
    });
    await once(listener.listen(0, '127.0.0.1'), 'listening');
    const cut = () => connections.forEach(({ client }) => client.destroy());

    return {
        url: `http://127.0.0.1:${(listener.address() as AddressInfo).port}`,
        /** Drops the connections that are open. New ones work. */
        cut,
        /** The server still hears the open connections, but its answers vanish. New ones work. */
        loseAnswers: () => connections.forEach(({ client, server }) => server.unpipe(client).resume()),
        /** The next connections get the headers of their answer, and are then closed. */
        hangUpOn: (count: number) => void (hangUpsLeft = count),
        setDown(down: boolean) {
            isDown = down;
            if (down) cut();
        },
        async close() {
            cut();
            await once(listener.close(), 'close');
        }
    };
}
