import { useEffect, useState } from "react";

import { reminderActions, useReminderSettings } from "@/context/reminder-store";
import { reportError } from "@/device/error-reporting";
import { getDevice } from "@/device/services";
import { useIsForeground } from "@/hooks/app/foreground";

/** Reminders stay enabled after a denial, so they start once the system settings allow them. */
async function enableReminders(): Promise<void> {
  await getDevice()
    .notificationScheduler.requestPermission()
    .catch(reportError);
  reminderActions.setIsEnabled(true);
}

/** Checks on each foreground while reminders are enabled. Undefined until the first check. */
function useHasNotificationPermission(): boolean | undefined {
  const { isEnabled } = useReminderSettings();
  const isForeground = useIsForeground();
  const [hasPermission, setHasPermission] = useState<boolean>();

  useEffect(() => {
    if (isEnabled && isForeground)
      getDevice()
        .notificationScheduler.hasPermission()
        .then(setHasPermission, reportError);
  }, [isEnabled, isForeground]);

  return hasPermission;
}

export { enableReminders, useHasNotificationPermission };
