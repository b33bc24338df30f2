const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');
const loadCanvasKit = require('canvaskit-wasm/bin/full/canvaskit');

const canvasKitPromise = loadCanvasKit();

/** React Native's environment, in Madrid time, with the CanvasKit global that Skia's mock reads. */
module.exports = class PhoneEnvironment extends ReactNativeEnvironment {
  async setup() {
    process.env.TZ = 'Europe/Madrid';
    await super.setup();
    this.global.CanvasKit = await canvasKitPromise;
  }
};
