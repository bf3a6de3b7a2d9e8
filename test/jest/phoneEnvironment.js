const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

/** jest-expo replaces fetch with a stub. This keeps Node's, for phoneSetup.js to put back. */
module.exports = class PhoneEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.nodeHttp = {
      fetch,
      FormData,
      Blob,
      Headers,
      Request,
      Response,
      AbortController,
      AbortSignal,
    };
  }
};
