import { build } from 'esbuild';

/** One script for a WebView, as text. */
export async function bundle(entry, constants = {}) {
    const { outputFiles } = await build({
        entryPoints: [entry],
        bundle: true,
        format: 'iife',
        // The oldest WebViews that the app runs in, which are the oldest that pdf.js supports.
        target: ['safari16.4', 'chrome118'],
        minify: true,
        write: false,
        loader: { '.css': 'text' },
        // The libraries read their own address only to find files, which we hand to them instead.
        define: { 'import.meta.url': '""', ...constants }
    });
    return outputFiles[0].text;
}
