import compression from 'compression';
import express, { type Express } from 'express';

import { getHealth } from '../contract/common.contract';
import { PLATE_READER_FOLDER } from '../contract/plateReader.contract';
import { PLATE_READER_DIR } from './config/paths';
import { notFound } from './errors';
import { noteAccount } from './middleware/asker';
import { answerProblems } from './middleware/problems.middleware';
import { limitRate } from './middleware/rateLimit.middleware';
import { dataHeaders, pageHeaders } from './middleware/security.middleware';
import { traceRequests } from './middleware/trace.middleware';
import { allRoutes } from './routes';
import { docsRouter } from './routes/docs.routes';
import { addMonitoring } from './routes/monitoring.routes';
import type { ServerContext } from './routes/route';
import { webAppRouter } from './routes/webApp.routes';

export function createApp(context: ServerContext): Express {
    const { settings, logger, publicDir } = context;
    const app = express();
    app.set('trust proxy', settings.TRUSTED_PROXIES);
    app.use(traceRequests(logger), compression());
    addMonitoring(app, context);

    app.get('/', (_request, response) => response.redirect('/app/'));
    const crashReportOrigins = settings.EXPO_PUBLIC_SENTRY_DSN ? [new URL(settings.EXPO_PUBLIC_SENTRY_DSN).origin] : [];
    app.use('/app', pageHeaders(crashReportOrigins), webAppRouter());
    app.get('/favicon.ico', (_request, response) => response.redirect('/app/favicon.ico'));
    app.use('/docs', pageHeaders(), docsRouter());

    app.use(dataHeaders(), noteAccount(context.database.guest));
    const limitFiles = limitRate(context, { name: 'files', limit: 20_000, windowMinutes: 1 });
    const namedByContent = { immutable: true, maxAge: '1y', index: false, redirect: false };
    app.use('/files', limitFiles, express.static(publicDir, namedByContent));
    app.use(PLATE_READER_FOLDER, limitFiles, express.static(`${PLATE_READER_DIR}/files`, namedByContent));
    const limitCalls = limitRate(context, { name: 'api', limit: 3_000, windowMinutes: 1 });
    // Phones and load balancers take a refusal here to mean that the server is down.
    const limitHealth = limitRate(context, { name: 'health', limit: 20_000, windowMinutes: 1 });
    app.use((request, response, next) =>
        (request.path === getHealth.path ? limitHealth : limitCalls)(request, response, next)
    );
    for (const { endpoint, handlers } of allRoutes) app[endpoint.method](endpoint.path, handlers(context));

    app.use((_request, _response, next) => next(notFound('address')));
    app.use(answerProblems(logger));
    return app;
}
