// `node --require` this to run the source. Tests start hundreds of threads and processes, and tsx starts far more slowly.
const { transformFileSync } = require('@swc/core');

const options = { module: { type: 'commonjs', ignoreDynamic: true }, jsc: { target: 'es2022' }, swcrc: false };

require.extensions['.ts'] = (module, file) => module._compile(transformFileSync(file, options).code, file);
