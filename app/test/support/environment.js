const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');
const { WebSocket } = require('ws');

/** Hands over a real HTTP and WebSocket client, since the presets leave stubs in their place. */
module.exports = class extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.realNetwork = { fetch, AbortController, WebSocket };
  }
};
