/* eslint-env jest */

export const PLATFORMS = ['android', 'ios'];

/** What a native module needs in order to send events. */
export const EMITTER = { addListener() {}, removeListeners() {} };

/** A rejection as it crosses from native code. */
export function nativeError(code, message) {
  return Object.assign(new Error(message), { code });
}

/**
 * Starts a fresh JavaScript runtime on `os`, with doubles in place of native modules.
 * Whatever is required afterwards, each library's own JavaScript included, is real.
 */
export function startRuntime(os, nativeModules, androidApi = 35) {
  jest.resetModules();
  const reactNative = require('react-native');
  Object.defineProperties(reactNative.Platform, {
    OS: { value: os },
    Version: { value: os === 'android' ? androidApi : '18.0' },
  });
  Object.assign(reactNative.NativeModules, nativeModules);
  return reactNative;
}

export function emit(event, body) {
  require('react-native').DeviceEventEmitter.emit(event, body);
}

/** Lets every pending native answer arrive. */
export function settle() {
  return new Promise(resolve => setImmediate(resolve));
}
