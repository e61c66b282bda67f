// Only the native side is replaced: the Crashlytics library installs its real handlers.
const mockNativeModule = {
  isCrashlyticsCollectionEnabled: true,
  isErrorGenerationOnJSCrashEnabled: true,
  isCrashlyticsJavascriptExceptionHandlerChainingEnabled: jest.requireActual(
    "../../../firebase.json"
  )["react-native"].crashlytics_javascript_exception_handler_chaining_enabled,
  logPromise: jest.fn(),
  setAttribute: jest.fn(),
  recordErrorPromise: jest.fn(),
  crashWithStackPromise: jest.fn(),
};
const mockOnLibraryLoad = jest.fn();

jest.mock("@react-native-firebase/app", () => ({}));
jest.mock("@react-native-firebase/app/dist/module/internal", () => {
  mockOnLibraryLoad();
  return {
    FirebaseModule: class {
      native = mockNativeModule;
    },
    getOrCreateModularInstance: (Module) => new Module(),
  };
});

const reactNativeHandler = jest.fn();
const enablePromiseRejectionTracker = jest.fn();

function startReleaseBuild({ hasFirebase }) {
  jest.resetModules();
  jest.clearAllMocks();
  jest.replaceProperty(globalThis, "__DEV__", false);
  globalThis.HermesInternal = { enablePromiseRejectionTracker };
  jest.doMock("expo-constants", () => ({
    expoConfig: { extra: { hasFirebase } },
  }));
  ErrorUtils.setGlobalHandler(reactNativeHandler);

  const { crashReporter } = jest.requireActual("../crash-reporter");
  crashReporter.installHandlers();
  return crashReporter;
}

function buildPatientError() {
  const error = new TypeError("Cannot send “my knee hurts” for Sam Test");
  error.stack = `TypeError: ${error.message}\n    at sendMessage (address at index.android.bundle:1:48213)`;
  return error;
}

function waitForReport(nativeFunction) {
  return new Promise((resolve) =>
    nativeFunction.mockImplementationOnce(resolve)
  );
}

const SANITIZED_REPORT = {
  message: "TypeError",
  isUnhandledRejection: false,
  frames: [
    {
      fn: "sendMessage",
      file: "index.android.bundle:1:48213",
      line: 1,
      col: 48213,
      src: "    at sendMessage (index.android.bundle:1:48213)",
    },
  ],
};

afterEach(() => jest.restoreAllMocks());

describe("with Firebase", () => {
  it("reports a non-fatal error with its frames and without its message", async () => {
    const crashReporter = startReleaseBuild({ hasFirebase: true });

    crashReporter.recordError(buildPatientError());

    expect(await waitForReport(mockNativeModule.recordErrorPromise)).toEqual(
      SANITIZED_REPORT
    );
  });

  it("reports a crash with its frames and without its message", async () => {
    startReleaseBuild({ hasFirebase: true });

    ErrorUtils.reportFatalError(buildPatientError());

    expect(await waitForReport(mockNativeModule.crashWithStackPromise)).toEqual(
      SANITIZED_REPORT
    );
  });

  it("keeps a crash from React Native's handler, which would report it again", async () => {
    startReleaseBuild({ hasFirebase: true });

    await ErrorUtils.getGlobalHandler()(buildPatientError(), true);

    expect(reactNativeHandler).not.toHaveBeenCalled();
  });

  it("does not log the text of a thrown string", async () => {
    startReleaseBuild({ hasFirebase: true });

    await ErrorUtils.getGlobalHandler()("Sam Test", true);

    expect(mockNativeModule.logPromise).not.toHaveBeenCalled();
    expect(mockNativeModule.crashWithStackPromise).toHaveBeenCalledWith(
      expect.objectContaining({ message: "Thrown value of type string" })
    );
  });

  it("reports an uncaught non-fatal error without ending the app", async () => {
    startReleaseBuild({ hasFirebase: true });

    ErrorUtils.reportError(buildPatientError());

    expect(await waitForReport(mockNativeModule.recordErrorPromise)).toEqual(
      SANITIZED_REPORT
    );
    expect(mockNativeModule.crashWithStackPromise).not.toHaveBeenCalled();
  });

  it("reports a rejection that Hermes finds unhandled", async () => {
    startReleaseBuild({ hasFirebase: true });
    const [{ onUnhandled }] = enablePromiseRejectionTracker.mock.lastCall;

    onUnhandled(1, buildPatientError());

    expect(await waitForReport(mockNativeModule.recordErrorPromise)).toEqual(
      SANITIZED_REPORT
    );
  });
});

describe("without Firebase", () => {
  it("never loads the library", () => {
    const crashReporter = startReleaseBuild({ hasFirebase: false });

    crashReporter.recordError(buildPatientError());

    expect(mockOnLibraryLoad).not.toHaveBeenCalled();
  });

  it("leaves React Native's global handler in place", () => {
    startReleaseBuild({ hasFirebase: false });

    expect(ErrorUtils.getGlobalHandler()).toBe(reactNativeHandler);
  });
});
