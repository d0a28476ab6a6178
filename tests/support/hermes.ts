// Hermes 0.12, the last that comes as a command. It is too old for the app's bytecode, but runs our logic after Babel.
import { execFile } from 'node:child_process';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

import { transformAsync } from '@babel/core';
import { build, type Plugin } from 'esbuild';

const COMMAND = require.resolve(`hermes-engine-cli/${process.platform === 'darwin' ? 'osx' : 'linux64'}-bin/hermes`);

// The app's own Hermes has this.
const ARRAY_AT = `Object.defineProperty(Array.prototype, 'at', {
    value: function (index) { return this[index < 0 ? this.length + index : index]; }
});`;

/** Runs a module and gives what it printed, as JSON. `standIns` replaces each import whose path ends in one of its keys. */
export async function runInHermes(
    entry: string,
    { input = null as unknown, standIns = {} as Record<string, string> } = {}
) {
    const replacing: Plugin = {
        name: 'stand-ins',
        setup(bundler) {
            for (const [ending, file] of Object.entries(standIns)) {
                bundler.onResolve({ filter: new RegExp(`${ending}$`) }, () => ({ path: file }));
            }
        }
    };
    const { outputFiles } = await build({ entryPoints: [entry], bundle: true, write: false, plugins: [replacing] });
    const lowered = ['class-properties', 'classes', 'block-scoping', 'async-to-generator', 'unicode-regex'];
    const { code } = (await transformAsync(outputFiles[0].text, {
        configFile: false,
        compact: true,
        plugins: lowered.map((feature) => `@babel/plugin-transform-${feature}`)
    }))!;

    const folder = await mkdtemp(path.join(tmpdir(), 'spares-hermes-'));
    try {
        const script = path.join(folder, 'script.js');
        await writeFile(script, `${ARRAY_AT}\nvar input = ${JSON.stringify(input)};\n${code}`);
        return JSON.parse((await promisify(execFile)(COMMAND, ['-O', '-w', script], { maxBuffer: Infinity })).stdout);
    } finally {
        await rm(folder, { recursive: true });
    }
}
