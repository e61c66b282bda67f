import { getDevice } from "./services";

/** Sends a non-fatal report of `error` without its message, which may hold patient content. */
function reportError(error: unknown): void {
  getDevice().crashReporter.recordError(
    new Error(error instanceof Error ? error.name : typeof error)
  );
}

export { reportError };
