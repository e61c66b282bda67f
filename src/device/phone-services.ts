import { Linking } from "react-native";

import { getApiUrl } from "./api-url";
import { crashReporter } from "./crash-reporter";
import { databaseDriver } from "./database-driver";
import { DatePicker } from "./DatePicker";
import { fileStorage } from "./file-storage";
import { mediaPicker } from "./media-picker";
import { notificationScheduler } from "./notification-scheduler";
import { printer } from "./printer";
import { secureStorage } from "./secure-storage";
import type { DeviceServices } from "./services";
import { sharing } from "./sharing";
import { videoCompressor } from "./video-compressor";

const phoneServices: DeviceServices = {
  apiUrl: getApiUrl(),
  crashReporter,
  databaseDriver,
  DatePicker,
  fileStorage,
  mediaPicker,
  notificationScheduler,
  openSystemSettings: () => Linking.openSettings(),
  printer,
  secureStorage,
  sharing,
  videoCompressor,
};

export { phoneServices };
