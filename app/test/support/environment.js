const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');
const { WebSocket } = require('ws');
const { testRunsOnAndroid } = require('./android-tests');

module.exports = class extends ReactNativeEnvironment {
  constructor(config, context) {
    super(config, context);
    this.isAndroid = config.projectConfig.haste.defaultPlatform === 'android';
    this.testPath = context.testPath;
  }

  /** Hands over a real HTTP and WebSocket client, since the presets leave stubs in their place. */
  async setup() {
    await super.setup();
    this.global.realNetwork = { fetch, AbortController, WebSocket };
  }

  handleTestEvent({ name, test }) {
    if (name === 'test_start' && this.isAndroid && !testRunsOnAndroid(this.testPath, test.name)) {
      test.mode = 'skip';
    }
  }
};
