const { testEnvironment } = require('@react-native/jest-preset/jest-preset');
const ReactNativeEnvironment = require(testEnvironment);

/** Adds `setTimeZone`. Tests see only a copy of `process.env`, so they cannot set TZ. */
module.exports = class extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.setTimeZone = zone => {
      process.env.TZ = zone;
    };
    this.global.setTimeZone('UTC');
  }
};
