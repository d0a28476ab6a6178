import { startTestServer, type TestServer } from './testServer';

/** One server for all the tests of a Jest file. Its fields are there once the tests run. */
export function serverForFile(overrides: NodeJS.ProcessEnv = {}) {
    const server = {} as TestServer;
    beforeAll(async () => void Object.assign(server, await startTestServer(overrides)));
    afterAll(() => server.close());
    return server;
}
