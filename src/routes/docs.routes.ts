import { Router } from 'express';
import once from 'lodash/once';
import swaggerUi from 'swagger-ui-express';
import { z } from 'zod';
import { createDocument, type ZodOpenApiOperationObject, type ZodOpenApiPathsObject } from 'zod-openapi';

import { problemSchema } from '../../contract/common.contract';
import type { Endpoint } from '../../contract/endpoint';
import { routesBySubject } from '.';

function describeOperation(endpoint: Endpoint, subject: string): ZodOpenApiOperationObject {
    const { summary, access, params, query, body, fileField, response, produces } = endpoint;
    const json = (schema: z.ZodType): object => ({ content: { 'application/json': { schema } } });
    const multipart = fileField && { 'multipart/form-data': { schema: z.object({ [fileField]: z.file() }) } };
    const status = endpoint.status ?? (response || produces ? 200 : 204);
    const answer = response ? json(response) : produces ? { content: { [produces]: {} } } : {};
    return {
        summary: access === 'agent' ? `${summary} (agents only)` : summary,
        tags: [subject],
        security: access === 'public' ? [] : [{ bearer: [] }],
        requestParams: { ...(params && { path: params }), ...(query && { query }) },
        requestBody: multipart ? { content: multipart } : body && { content: { 'application/json': { schema: body } } },
        responses: {
            [status]: { description: 'Success', ...answer },
            default: { description: 'Refused or failed', ...json(z.object({ error: problemSchema })) }
        }
    };
}

const describeApi = once(() => {
    const paths: ZodOpenApiPathsObject = {};
    for (const [subject, routes] of Object.entries(routesBySubject)) {
        for (const { endpoint } of routes) {
            const path = endpoint.path.replace(/:(\w+)/g, '{$1}');
            paths[path] = { ...paths[path], [endpoint.method]: describeOperation(endpoint, subject) };
        }
    }
    return createDocument({
        openapi: '3.1.0',
        info: { title: 'Spare Parts Catalog API', version: '1' },
        components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
        paths
    });
});

export function docsRouter(): Router {
    const swaggerOptions = { url: '/docs/openapi.json', validatorUrl: null };
    return Router()
        .get('/openapi.json', (_request, response) => void response.json(describeApi()))
        .use(
            swaggerUi.serve,
            swaggerUi.setup(undefined, { swaggerOptions, customSiteTitle: 'Spare Parts Catalog API' })
        );
}
