import { until } from '../../test/support/until.js';

const DSN = 'https://key@sentry.test/1';

/** What Sentry's native half would add to a report, and more. */
const DEVICE = {
  user: { id: 'installation-id' },
  contexts: {
    os: { name: 'iOS', version: '26.1' },
    device: { name: "Anna's iPhone", model: 'iPhone17,1', timezone: 'Europe/London' },
    app: { device_app_hash: 'installation-id' },
  },
  breadcrumbs: [{ message: 'GET /api/watches/Margaret', timestamp: 1 }],
  extra: { lat: 51.14648 },
};

/**
 * Starts the app's entry file with Sentry's real JavaScript SDK. Only its native module is pretend,
 * and keeps the envelopes that it would send.
 */
function startApp(sentryDsn) {
  const phone = { starts: [], envelopes: [] };
  const answers = {
    initNativeSdk: options => phone.starts.push(options) > 0,
    captureEnvelope: base64 => phone.envelopes.push(Buffer.from(base64, 'base64').toString()),
    fetchNativeDeviceContexts: () => DEVICE,
    fetchNativeRelease: () => ({ id: 'org.example.familysos', version: '1.0', build: '1' }),
    fetchNativeStackFramesBy: () => null,
  };
  const RNSentry = new Proxy({}, { get: (_, name) => async value => answers[name]?.(value) });

  jest.resetModules();
  delete globalThis.__SENTRY__;
  jest.doMock('expo', () => ({ registerRootComponent() {} }));
  jest.doMock('../App', () => ({}));
  jest.doMock('expo-constants', () => ({ expoConfig: { extra: { sentryDsn } } }));
  require('react-native').NativeModules.RNSentry = RNSentry;
  globalThis.ErrorUtils = {
    getGlobalHandler: () => () => {},
    setGlobalHandler: handler => (phone.crash = handler),
  };
  globalThis.HermesInternal = {
    hasPromise: () => true,
    enablePromiseRejectionTracker: ({ onUnhandled }) => (phone.reject = e => onUnhandled(1, e)),
  };
  require('../src/services/crash-reports');
  // A release build, so that Sentry does not ask a development server for source lines.
  globalThis.__DEV__ = false;
  require('../index');
  return Object.assign(phone, require('../src/services/crash-reports'));
}

async function reportOf(phone, cause) {
  const count = phone.envelopes.length;
  cause();
  const envelope = await until(() => phone.envelopes[count]);
  const [, item, event, ...more] = envelope.trim().split('\n').map(JSON.parse);
  expect([item.type, more]).toEqual(['event', []]);
  expect(envelope).not.toMatch(/Anna|Margaret|51\.146|7700|London|installation-id/);
  return event;
}

afterEach(() => {
  globalThis.__DEV__ = true;
});

test('an unhandled error is sent with its stack, the user id, the phone model and no more', async () => {
  const phone = startApp(DSN);
  phone.nameCrashReports('user-1');
  const error = new TypeError("Cannot read property 'lat' of null");
  const event = await reportOf(phone, () => phone.crash(error, true));

  expect(event).toEqual({
    event_id: expect.any(String),
    timestamp: expect.any(Number),
    platform: 'javascript',
    level: 'fatal',
    release: 'org.example.familysos@1.0+1',
    dist: '1',
    environment: 'production',
    debug_meta: { images: [] },
    sdk: expect.objectContaining({ settings: { infer_ip: 'never' } }),
    user: { id: 'user-1' },
    contexts: { os: { name: 'iOS', version: '26.1' }, device: { model: 'iPhone17,1' } },
    exception: {
      values: [
        {
          type: 'TypeError',
          value: error.message,
          mechanism: { handled: false, type: 'onerror' },
          stacktrace: { frames: expect.arrayContaining([expect.any(Object)]) },
        },
      ],
    },
  });
  expect(phone.envelopes).toHaveLength(1);
});

test('unhandled rejections are sent without words that could be about a person', async () => {
  const phone = startApp(DSN);
  for (const reason of [
    new Error('Margaret has an unresolved emergency'),
    new Error('Could not dial', { cause: new SyntaxError('+447700900123') }),
    { wearerName: 'Margaret', lat: 51.14648 },
    'Margaret',
  ]) {
    const event = await reportOf(phone, () => phone.reject(reason));
    expect(event.exception.values.length).toBeGreaterThan(0);
    expect(event.user).toBeUndefined();
  }
});

test("Sentry's native half starts with sessions, breadcrumbs, tracing and personal data off", async () => {
  const phone = startApp(DSN);
  const options = await until(() => phone.starts[0]);
  expect(options).toMatchObject({
    dsn: DSN,
    sendDefaultPii: false,
    maxBreadcrumbs: 0,
    sendClientReports: false,
    enableAutoSessionTracking: false,
    enableAutoPerformanceTracing: false,
    enableAppHangTracking: false,
    enableWatchdogTerminationTracking: false,
    enableCaptureFailedRequests: false,
  });
  expect(Object.keys(options).filter(name => /SampleRate|^attach(Screen|View)/.test(name))).toEqual(
    [],
  );
});

test('without a DSN, Sentry is never started', () => {
  expect(startApp(undefined)).not.toHaveProperty('crash');
});
