const ReactNativeEnvironment = require(require('jest-expo/jest-preset').testEnvironment);

/** The app keeps its timers until its process is killed. Here they end with the test file, so that Jest can exit. */
module.exports = class PhoneEnvironment extends ReactNativeEnvironment {
    timers = [];

    async setup() {
        await super.setup();
        for (const start of [setTimeout, setInterval]) {
            this.global[start.name] = (...input) => {
                const timer = start(...input);
                this.timers.push(timer);
                return timer;
            };
        }
    }

    // Real timers, files, SQLite and servers answer when they like, so React is told not to expect every update inside
    // `act`. Testing Library still wraps each render and event in it.
    handleTestEvent({ name }) {
        if (name === 'test_start') this.global.IS_REACT_ACT_ENVIRONMENT = false;
    }

    async teardown() {
        this.timers.forEach(clearTimeout);
        await super.teardown();
    }
};
