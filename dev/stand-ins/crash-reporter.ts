import type { CrashReporter } from "@/device/crash-reporter";

const crashReporter: CrashReporter = { recordError: console.error };

export { crashReporter };
