import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Banner } from "@/components/ui/Banner";
import { useReminderSettings } from "@/context/reminder-store";
import { useOwnPatientId } from "@/context/user-context";
import { useIsTodayFinishedAndSent } from "@/hooks/feedback/today-completion";
import { useActiveProgram } from "@/hooks/programs/programs";
import { formatRelativeDay, formatTime, joinDetails } from "@/i18n/format";
import { useLanguage } from "@/i18n/language";
import { planReminders } from "@/utils/reminder-plan";

function NextReminder(): ReactElement | null {
  const { t } = useTranslation();
  const language = useLanguage();
  const { times } = useReminderSettings();
  const { data: program } = useActiveProgram(useOwnPatientId());
  const isTodayFinishedAndSent = useIsTodayFinishedAndSent();

  if (program === undefined) return null;

  const [instant] = planReminders({
    program,
    times,
    now: new Date(),
    isTodayFinishedAndSent,
  });
  if (!instant)
    return <Banner tone="neutral" message={t("reminders.noneScheduled")} />;
  return (
    <Banner
      icon="calendar-check"
      title={t("reminders.next")}
      message={joinDetails([
        formatRelativeDay(instant, language),
        formatTime(instant, language),
      ])}
    />
  );
}

export { NextReminder };
