import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { NextReminder } from "@/components/reminders/NextReminder";
import { PermissionDeniedCard } from "@/components/reminders/PermissionDeniedCard";
import { ReminderTimes } from "@/components/reminders/ReminderTimes";
import { EmptyState } from "@/components/ui/EmptyState";
import { ListSection } from "@/components/ui/ListSection";
import { Screen } from "@/components/ui/Screen";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { SwitchRow } from "@/components/ui/SwitchRow";
import { reminderActions, useReminderSettings } from "@/context/reminder-store";
import {
  enableReminders,
  useHasNotificationPermission,
} from "@/hooks/reminders/notification-permission";

function RemindersScreen(): ReactElement {
  const { t } = useTranslation();
  const { isEnabled } = useReminderSettings();
  const hasPermission = useHasNotificationPermission();

  function toggleReminders(shouldEnable: boolean): void {
    if (shouldEnable) void enableReminders();
    else reminderActions.setIsEnabled(false);
  }

  return (
    <Screen
      variant="scroll"
      header={<ScreenHeader title={t("reminders.title")} />}
    >
      <ListSection footnote={t("reminders.toggleHint")}>
        <SwitchRow
          title={t("reminders.toggle")}
          icon="bell"
          tone="accent"
          value={isEnabled}
          onChange={toggleReminders}
        />
      </ListSection>
      {isEnabled ?
        <>
          {hasPermission === true && <NextReminder />}
          {hasPermission === false && <PermissionDeniedCard />}
          <ReminderTimes />
        </>
      : <EmptyState
          illustration="calendar"
          title={t("reminders.off.title")}
          message={t("reminders.off.message")}
        />
      }
    </Screen>
  );
}

export { RemindersScreen };
