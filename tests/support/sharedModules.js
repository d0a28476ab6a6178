const { createRequire } = require('node:module');
const path = require('node:path');

const Runtime = require('jest-runtime').default;

const { dependencies } = require('../../package.json');

const ROOT = path.join(__dirname, '../../');
const SHARED_FOLDERS = ['catalogue', 'contract', 'recognition', 'src'];

/**
 * Jest would load and compile the server and its libraries again for each test file, which takes longer than most
 * files' tests. With this runtime Node loads them, once in each worker. They see neither Jest's mocks nor its clock.
 */
module.exports = class SharingRuntime extends Runtime {
    requireModuleOrMock(from, name) {
        if (from.includes('node_modules')) return super.requireModuleOrMock(from, name);
        const file = createRequire(from).resolve(name.replace(/^@(?=catalogue\/|contract\/)/, ROOT));
        const [folder] = path.relative(ROOT, file).split(path.sep);
        const isShared = name in dependencies || SHARED_FOLDERS.includes(folder);
        return isShared ? require(file) : super.requireModuleOrMock(from, name);
    }
};
