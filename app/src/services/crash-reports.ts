import * as Sentry from '@sentry/react-native';
import Constants from 'expo-constants';

const dsn: string | undefined = Constants.expoConfig?.extra?.sentryDsn;
let userId: string | undefined;

/** The engine words these from the program's own names. Any other message may quote a person's data. */
const SAFE_MESSAGES = ['TypeError', 'ReferenceError'];

/** Keeps the listed parts only, so that nothing which a newer SDK adds is sent unseen. */
function bare(event: Sentry.ErrorEvent): Sentry.ErrorEvent {
  const { event_id, timestamp, platform, level, release, dist, environment, sdk, debug_meta } =
    event;
  const { os, device } = event.contexts ?? {};
  const values = event.exception?.values?.map(
    ({ type = 'Error', value, stacktrace, mechanism }) => ({
      type,
      value: SAFE_MESSAGES.includes(type) ? value : undefined,
      stacktrace,
      mechanism,
    }),
  );
  return {
    ...{ event_id, timestamp, platform, level, release, dist, environment, sdk, debug_meta },
    type: undefined,
    exception: { values },
    contexts: { os: { name: os?.name, version: os?.version }, device: { model: device?.model } },
    user: userId ? { id: userId } : undefined,
  };
}

/** Only unhandled errors are reported, because nothing in the app calls Sentry's capture functions. */
export function startCrashReports(): void {
  if (!dsn) return;
  // Any sample rate for traces or replays, even zero, would switch their recording on.
  Sentry.init({
    dsn,
    sendDefaultPii: false,
    maxBreadcrumbs: 0,
    sendClientReports: false,
    enableAutoSessionTracking: false,
    enableAutoPerformanceTracing: false,
    enableAppHangTracking: false,
    enableWatchdogTerminationTracking: false,
    beforeSend: bare,
  });
}

export function nameCrashReports(id: string | undefined): void {
  if (!dsn || id === userId) return;
  userId = id;
  // For crashes in native code, which are sent without passing through `beforeSend`.
  Sentry.setUser(id ? { id } : null);
}
