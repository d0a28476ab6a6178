import express, { Router } from 'express';

import { WEB_APP_DIR } from '../config/paths';

const NAMED_BY_CONTENT = /[.-][0-9a-f]{32}(@\dx)?\.\w+$/;

export function webAppRouter(): Router {
    const files = express.static(WEB_APP_DIR, {
        setHeaders: (response, file) =>
            response.setHeader(
                'Cache-Control',
                NAMED_BY_CONTENT.test(file) ? 'max-age=31536000, immutable' : 'no-cache'
            )
    });
    // Any other page address is a deep link, which the app resolves itself.
    return Router()
        .use(files)
        .get(/^\/(?!_expo\/|assets\/)/, (_request, response) => response.sendFile('index.html', { root: WEB_APP_DIR }));
}
