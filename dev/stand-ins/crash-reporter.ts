import type { CrashReporter } from "@/device/crash-reporter";

const crashReporter: CrashReporter = {
  installHandlers: () => {},
  recordError: console.error,
};

export { crashReporter };
