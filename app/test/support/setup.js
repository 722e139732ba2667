import { format } from 'node:util';
import '@testing-library/react-native';
import 'react-native-gesture-handler/jestSetup';
import { likeExpoFetch } from './expo-fetch';

jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

for (const [name, value] of Object.entries(globalThis.realNetwork)) {
  Object.defineProperty(globalThis, name, { value, configurable: true, writable: true });
}

globalThis.fetch = likeExpoFetch(globalThis.fetch);

// React records a stack for each element that it makes, which is slow at Jest's depth of 100.
Error.stackTraceLimit = 10;

let complaints;

beforeEach(() => {
  // Real sockets drive the app, so React schedules its own work, as it does on a phone.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  // The phones' clock runs by itself, and a test can also move it on.
  jest.useFakeTimers({
    advanceTimers: 10,
    doNotFake: ['hrtime', 'nextTick', 'performance', 'queueMicrotask', 'setImmediate'],
  });
  complaints = [];
  for (const level of ['warn', 'error']) {
    jest.spyOn(console, level).mockImplementation((...parts) => complaints.push(format(...parts)));
  }
});

afterEach(() => {
  jest.useRealTimers();
  expect(complaints).toEqual([]);
});
