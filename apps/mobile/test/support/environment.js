const NativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');
const { WebSocket } = require('ws');

/** Hands Node's own network to the tests, since the presets replace it with mocks. */
module.exports = class extends NativeEnvironment {
  constructor(...settings) {
    super(...settings);
    this.global.realNetwork = { fetch, WebSocket, AbortController, Headers, Request, Response, URL };
  }
};
