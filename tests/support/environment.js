const { TestEnvironment } = require('jest-environment-node');

/** Lets `sharePglite.ts` load a package outside Jest's sandbox, where it lasts from one test file to the next. */
module.exports = class ServerEnvironment extends TestEnvironment {
    async setup() {
        await super.setup();
        this.global.requireInWorker = require;
    }
};
