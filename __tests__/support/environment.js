const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

// Tests get a copy of process.env, so only the environment can change the real time zone.
module.exports = class extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.setPhoneTimeZone = zone => (process.env.TZ = zone);
    process.env.TZ = 'UTC';
  }
};
