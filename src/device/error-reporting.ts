import { getDevice } from "./services";

/** Sends a non-fatal report of `error` without its message, which may hold patient content. */
function reportError(error: unknown): void {
  getDevice().crashReporter.recordError(error);
}

/** Ends the app through the global handler, which removes the message of `error`. */
function reportFatalError(error: unknown): void {
  ErrorUtils.getGlobalHandler()(error, true);
}

export { reportError, reportFatalError };
