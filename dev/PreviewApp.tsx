import type { ReactElement } from "react";
import { View } from "react-native";

import { createApp } from "@/App";
import { useDirection, useLanguage } from "@/i18n/language";

import { crashReporter } from "./stand-ins/crash-reporter";
import { databaseDriver } from "./stand-ins/database-driver";
import { DatePicker } from "./stand-ins/DatePicker";
import { fileStorage } from "./stand-ins/file-storage";
import { mediaPicker } from "./stand-ins/media-picker";
import { notificationScheduler } from "./stand-ins/notification-scheduler";
import { printer } from "./stand-ins/printer";
import { secureStorage } from "./stand-ins/secure-storage";
import { sharing } from "./stand-ins/sharing";
import { videoCompressor } from "./stand-ins/video-compressor";

const App = createApp({
  // End-to-end tests point the preview at their own server.
  apiUrl: localStorage.getItem("apiUrl") ?? `http://${location.hostname}:8000`,
  crashReporter,
  databaseDriver,
  DatePicker,
  fileStorage,
  mediaPicker,
  notificationScheduler,
  openSystemSettings: async () =>
    alert("A phone opens its system settings here."),
  printer,
  secureStorage,
  sharing,
  videoCompressor,
});

function PreviewApp(): ReactElement {
  // react-native-web flips start and end styles only below its own `dir` prop.
  const localeProps = { dir: useDirection(), lang: useLanguage() };

  return (
    <View {...localeProps} style={{ flex: 1 }}>
      <App />
    </View>
  );
}

export { PreviewApp };
