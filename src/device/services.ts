import type { ComponentType } from "react";

import type { CrashReporter } from "./crash-reporter";
import type { DatabaseDriver } from "./database-driver";
import type { DatePickerProps } from "./DatePicker";
import type { FileStorage } from "./file-storage";
import type { MediaPicker } from "./media-picker";
import type { NotificationScheduler } from "./notification-scheduler";
import type { Printer } from "./printer";
import type { SecureStorage } from "./secure-storage";
import type { Sharing } from "./sharing";
import type { VideoCompressor } from "./video-compressor";

/** What the entry point hands to the app: everything that only a phone can do. */
type DeviceServices = {
  apiUrl: string;
  crashReporter: CrashReporter;
  databaseDriver: DatabaseDriver;
  DatePicker: ComponentType<DatePickerProps>;
  fileStorage: FileStorage;
  mediaPicker: MediaPicker;
  notificationScheduler: NotificationScheduler;
  openSystemSettings: () => Promise<void>;
  printer: Printer;
  secureStorage: SecureStorage;
  sharing: Sharing;
  videoCompressor: VideoCompressor;
};

let deviceServices: DeviceServices | null = null;

function setDevice(services: DeviceServices): void {
  deviceServices = services;
}

function getDevice(): DeviceServices {
  if (!deviceServices) throw new Error("getDevice was called before setDevice");
  return deviceServices;
}

export type { DeviceServices };
export { getDevice, setDevice };
