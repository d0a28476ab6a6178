// Writes the manual viewer to mobile/generated, as text files that the app ships as assets. The page is small and
// starts at once; it asks the app for pdf.js, and for each of the others only when a PDF needs it.
import { mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

import { bundle } from './bundle.mjs';

const MOBILE = path.join(import.meta.dirname, '..', 'mobile');
const PDFJS = path.dirname(fileURLToPath(import.meta.resolve('pdfjs-dist/package.json')));

function pack(folder, wanted) {
    const names = readdirSync(path.join(PDFJS, folder)).filter((name) => wanted.test(name));
    const entries = names.map((name) => [name, readFileSync(path.join(PDFJS, folder, name), 'base64')]);
    return JSON.stringify(Object.fromEntries(entries));
}

const files = {
    page: await bundle(path.join(MOBILE, 'viewer', 'main.ts')),
    engine: JSON.stringify({
        library: await bundle(path.join(PDFJS, 'legacy', 'build', 'pdf.mjs')),
        worker: await bundle(path.join(PDFJS, 'legacy', 'build', 'pdf.worker.mjs'))
    }),
    // Without these, a scanned page renders blank and reports success.
    decoders: pack('wasm', /^(jbig2|openjpeg)\.wasm$|^LICENSE/),
    fonts: pack('standard_fonts', /./),
    cmaps: pack('cmaps', /./)
};

mkdirSync(path.join(MOBILE, 'generated'), { recursive: true });
for (const [name, text] of Object.entries(files)) writeFileSync(path.join(MOBILE, 'generated', `${name}.txt`), text);
