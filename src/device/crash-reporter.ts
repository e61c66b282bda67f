import {
  getCrashlytics,
  recordError,
} from "@react-native-firebase/crashlytics";
import Constants from "expo-constants";

type CrashReporter = {
  recordError: (error: Error) => void;
};

const crashReporter: CrashReporter = {
  recordError(error) {
    if (Constants.expoConfig?.extra?.hasFirebase)
      recordError(getCrashlytics(), error);
  },
};

export type { CrashReporter };
export { crashReporter };
