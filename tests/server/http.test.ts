import { allRoutes } from '../../src/routes';
import { serverForFile } from '../support/serverForFile';

const server = serverForFile();

test('health answers 204', async () => {
    expect((await server.guest.get('/health')).status).toBe(204);
});

test.each([
    ['an unknown address', () => server.guest.get('/nowhere'), 404, 'not_found'],
    ['a missing file', () => server.guest.get('/files/images/none.webp'), 404, 'not_found'],
    ['broken JSON', () => server.guest.post('/auth/login').type('json').send('{"email":'), 400, 'malformed'],
    ['no body', () => server.guest.post('/auth/login'), 400, 'invalid'],
    ['huge JSON', () => server.guest.post('/auth/login').send({ email: 'x'.repeat(200_000) }), 413, 'too_large'],
    ['no token', () => server.guest.get('/account'), 401, 'signed_out']
])('%s gets the one error shape', async (_name, request, status, code) => {
    const response = await request();
    expect(response.status).toBe(status);
    expect(response.body.error).toMatchObject({ code, message: expect.any(String), traceId: expect.any(String) });
    expect(response.headers['x-content-type-options']).toBe('nosniff');
});

test('/docs describes every route', async () => {
    const { body } = await server.guest.get('/docs/openapi.json').expect(200);
    for (const { endpoint } of allRoutes) {
        expect(body.paths[endpoint.path.replace(/:(\w+)/g, '{$1}')][endpoint.method].summary).toContain(
            endpoint.summary
        );
    }
    expect((await server.guest.get('/docs/')).text).toContain('swagger-ui');
});
