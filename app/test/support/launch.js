import { createElement } from 'react';

/** Libraries that keep nothing about a phone. Every launch shares one copy, which saves seconds. */
const SHARED = {
  react: require('react'),
  'react-test-renderer': require('react-test-renderer'),
  '@react-navigation/native': require('@react-navigation/native'),
  '@react-navigation/native-stack': require('@react-navigation/native-stack'),
  '@tanstack/react-query': require('@tanstack/react-query'),
  'expo-font': require('expo-font'),
  'expo-modules-core': require('expo-modules-core'),
  'react-hook-form': require('react-hook-form'),
  'react-native-gesture-handler': require('react-native-gesture-handler'),
  'react-native-safe-area-context': require('react-native-safe-area-context'),
  // Loading this one again would reset Jest's clock, and drop the timers of running phones.
  '@testing-library/react-native/build/helpers/timers': require('@testing-library/react-native/build/helpers/timers'),
};

/**
 * A cold start: loads the app's source afresh over these native modules, and draws its root. So
 * nothing in memory outlives a kill, and several phones can run at once. Returns the testing
 * library's `screen`, `fireEvent` and `within` for that run.
 */
export function launch(native) {
  for (const [name, module] of Object.entries({ ...SHARED, ...native })) {
    jest.doMock(name, () => module);
  }
  let App, library;
  jest.isolateModules(() => {
    ({ App } = require('../../App'));
    library = require('@testing-library/react-native/pure');
  });
  jest.dontMock('react-native');
  library.render(createElement(App));
  return library;
}
