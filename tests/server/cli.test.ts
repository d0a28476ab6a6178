import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import supertest from 'supertest';

import { runSpares, spawnServer } from '../support/cli';
import { createTestDatabase } from '../support/testDatabase';

let store: Awaited<ReturnType<typeof createTestDatabase>>;
beforeAll(async () => void (store = await createTestDatabase()));
afterAll(() => store.remove());

test('serve needs a database to be chosen, and names a wrong setting', async () => {
    expect(await runSpares(['serve'], {})).toMatchObject({
        exitCode: 2,
        stderr: expect.stringContaining('--embedded')
    });
    const wrong = await runSpares(['serve', '--embedded'], { PORT: 'eighty' });
    expect(wrong).toMatchObject({ exitCode: 2, stderr: expect.stringContaining('PORT') });
});

test('an agent is added, signs in, is removed and loses their session', async () => {
    const agent = { email: 'desk@example.com', password: 'a long password' };
    const added = await runSpares(
        ['agent', 'add', 'Desk@Example.com', '--name', 'Desk'],
        store.environment,
        `${agent.password}\n`
    );
    expect(added.exitCode).toBe(0);

    let server = await spawnServer(store.environment);
    const { body } = await supertest(server.url).post('/auth/login').send(agent);
    expect(await server.stop()).toBe(0);
    expect(body.user).toMatchObject({ role: 'agent', displayName: 'Desk' });

    expect((await runSpares(['agent', 'remove', agent.email], store.environment)).exitCode).toBe(0);
    server = await spawnServer(store.environment);
    const account = await supertest(server.url).get('/account').auth(body.token, { type: 'bearer' });
    const again = await supertest(server.url).post('/auth/login').send(agent);
    await server.stop();
    expect([account.status, again.status]).toEqual([401, 401]);
});

test('the embedded folder is locked against a second process, and freed by kill -9', async () => {
    const environment = { DATA_DIR: mkdtempSync(path.join(tmpdir(), 'spares-lock-')) };
    const removeAgent = () => runSpares(['agent', 'remove', 'nobody@example.com'], environment);
    const server = await spawnServer(environment);
    const whileServing = await removeAgent();
    await server.stop('SIGKILL');
    const afterwards = await removeAgent();
    rmSync(environment.DATA_DIR, { recursive: true });

    expect(whileServing).toMatchObject({ exitCode: 1, stderr: expect.stringContaining('Stop the server') });
    expect(afterwards.stderr).toContain('No agent has the address');
});
