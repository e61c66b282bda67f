import type * as Crashlytics from "@react-native-firebase/crashlytics";
import Constants from "expo-constants";

import { sanitizeError } from "@/utils/error-sanitization";

type CrashReporter = {
  /** Starts reporting uncaught errors and unhandled rejections. */
  installHandlers: () => void;
  recordError: (error: unknown) => void;
};

declare const HermesInternal: {
  enablePromiseRejectionTracker: (options: {
    allRejections: boolean;
    onUnhandled: (id: number, reason: unknown) => void;
  }) => void;
};

function isReportingEnabled(): boolean {
  return !__DEV__ && Constants.expoConfig?.extra?.hasFirebase === true;
}

function loadCrashlytics(): typeof Crashlytics {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- A build without Firebase lacks the library's native modules, so it must not load the library.
  return require("@react-native-firebase/crashlytics");
}

function recordError(error: unknown): void {
  if (__DEV__) console.error(error);
  if (!isReportingEnabled()) return;
  const crashlytics = loadCrashlytics();
  crashlytics.recordError(crashlytics.getCrashlytics(), sanitizeError(error));
}

function installHandlers(): void {
  if (!isReportingEnabled()) return;

  // The first getCrashlytics call installs a global handler that sends an error's message and
  // ends the app. Ours replaces it, so that it receives only sanitized, fatal errors.
  loadCrashlytics().getCrashlytics();
  const reportCrash = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) =>
    isFatal ? reportCrash(sanitizeError(error), true) : recordError(error)
  );

  // The library tracks the rejections of a Promise polyfill that Hermes does not use.
  HermesInternal.enablePromiseRejectionTracker({
    allRejections: true,
    onUnhandled: (_id, reason) => recordError(reason),
  });
}

const crashReporter: CrashReporter = { installHandlers, recordError };

export type { CrashReporter };
export { crashReporter };
