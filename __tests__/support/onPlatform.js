/**
 * Forgets all loaded modules and gives a fresh React Native that runs as `os`,
 * with these native modules, and a record of the background tasks registered.
 */
export function startOnPlatform(os, nativeModules) {
  jest.resetModules();
  const reactNative = require('react-native');
  reactNative.Platform.OS = os;
  Object.assign(reactNative.NativeModules, nativeModules);

  const tasks = {};
  jest
    .spyOn(reactNative.AppRegistry, 'registerHeadlessTask')
    .mockImplementation((name, provide) => {
      tasks[name] = (data) => provide()(data);
    });
  return {reactNative, tasks};
}

/** Lets promises that nobody awaits run to their end. */
export const settle = () => new Promise(setImmediate);
