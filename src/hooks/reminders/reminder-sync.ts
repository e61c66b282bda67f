import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";

import { useReminderSettings } from "@/context/reminder-store";
import { useOwnPatientId, useUser } from "@/context/user-context";
import { reportError } from "@/device/error-reporting";
import { getDevice } from "@/device/services";
import { useIsForeground } from "@/hooks/app/foreground";
import { useIsTodayFinishedAndSent } from "@/hooks/feedback/today-completion";
import { useActiveProgram } from "@/hooks/programs/programs";
import { planReminders } from "@/utils/reminder-plan";

import { useHasNotificationPermission } from "./notification-permission";

/** Each foreground plans again, which extends the schedule and applies a new time zone. */
function useReminderSchedule(): void {
  const { t } = useTranslation();
  const { timeZone } = useUser();
  const { data: program } = useActiveProgram(useOwnPatientId());
  const { isEnabled, times } = useReminderSettings();
  const hasPermission = useHasNotificationPermission();
  const isTodayFinishedAndSent = useIsTodayFinishedAndSent();
  const isForeground = useIsForeground();
  const isActive = isEnabled && hasPermission;

  useEffect(() => {
    if (isActive === false)
      getDevice().notificationScheduler.cancelAll().catch(reportError);
  }, [isActive]);

  useEffect(() => {
    // In the background, the app could be suspended between cancelling and scheduling.
    if (!isActive || !isForeground || program === undefined) return;
    getDevice()
      .notificationScheduler.replaceAll({
        channelName: t("reminders.title"),
        title: t("reminders.notification.title"),
        body: t("reminders.notification.body"),
        dates: planReminders({
          program,
          times,
          now: new Date(),
          isTodayFinishedAndSent,
        }),
      })
      .catch(reportError);
  }, [
    isActive,
    isForeground,
    program,
    times,
    isTodayFinishedAndSent,
    timeZone,
    t,
  ]);
}

/** A tap that launches the app needs no handling, because Today is the initial route. */
function useReminderTap(): void {
  const navigation = useNavigation();

  useEffect(
    () =>
      getDevice().notificationScheduler.addTapListener(() =>
        navigation.navigate("PatientTabs", { screen: "Today" }, { pop: true })
      ),
    [navigation]
  );
}

function useReminderSync(): void {
  useReminderSchedule();
  useReminderTap();
}

export { useReminderSync };
