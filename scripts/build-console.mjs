// Bundles Prisma Studio as the catalogue's admin console, into dist/console.
import { copyFileSync } from 'node:fs';
import path from 'node:path';

import { build } from 'esbuild';

process.chdir(path.join(import.meta.dirname, '..'));

await build({
    entryPoints: ['console/main.mjs', 'console/index.html'],
    outdir: 'dist/console',
    loader: { '.html': 'copy' },
    bundle: true,
    minify: true,
    logLevel: 'error'
});

for (const name of ['LICENSE', 'NOTICE']) {
    copyFileSync(`node_modules/@prisma/studio-core/${name}`, `dist/console/${name}`);
}
