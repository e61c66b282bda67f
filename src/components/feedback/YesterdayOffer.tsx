import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Banner } from "@/components/ui/Banner";
import { useStoredChecklist } from "@/context/checklist-store";
import { useToday } from "@/hooks/app/today";
import { useDailyFeedback } from "@/hooks/feedback/daily-feedback";
import { addCalendarDays, type CalendarDate } from "@/utils/calendar-date";
import { countCompletion } from "@/utils/checklist";

type YesterdayOfferProps = { onOpenFeedback: (date: CalendarDate) => void };

/** Offers to send yesterday's feedback when that date has checks but no submission. */
function YesterdayOffer({
  onOpenFeedback,
}: YesterdayOfferProps): ReactElement | null {
  const { t } = useTranslation();
  const yesterday = addCalendarDays(useToday(), -1);
  const checklist = useStoredChecklist(yesterday);
  const { feedback, refusedEntries } = useDailyFeedback(yesterday);
  const count = checklist ? countCompletion(checklist).completedCount : 0;

  if (count === 0 || feedback || refusedEntries.length > 0) return null;
  return (
    <Banner
      tone="accent"
      icon="clock-rotate-left"
      title={t("today.yesterday.title", { count })}
      message={t("today.yesterday.message")}
      action={{
        label: t("common.send"),
        onPress: () => onOpenFeedback(yesterday),
      }}
    />
  );
}

export { YesterdayOffer };
