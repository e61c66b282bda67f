import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Banner } from "@/components/ui/Banner";
import { useToday } from "@/hooks/app/today";
import { useQueuedFeedback } from "@/hooks/sync/outbox";
import { formatDate, formatList } from "@/i18n/format";
import { useLanguage } from "@/i18n/language";
import type { CalendarDate } from "@/utils/calendar-date";

import { RefusedFeedbackBanner } from "./RefusedFeedbackBanner";
import { YesterdayOffer } from "./YesterdayOffer";

type FeedbackNoticesProps = { onOpenFeedback: (date: CalendarDate) => void };

/** What has not reached the therapist: refused feedback, and earlier dates' feedback or checks. */
function FeedbackNotices({
  onOpenFeedback,
}: FeedbackNoticesProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const today = useToday();
  const entries = useQueuedFeedback();
  const queuedDates = new Set(entries.map(({ request }) => request.date));
  const pendingDates = new Set(
    entries
      .filter(({ request, errorCode }) => !errorCode && request.date !== today)
      .map(({ request }) => formatDate(request.date, language))
  );

  return (
    <>
      {[...queuedDates].map((date) => (
        <RefusedFeedbackBanner
          key={date}
          date={date}
          onOpenFeedback={onOpenFeedback}
        />
      ))}
      {pendingDates.size > 0 && (
        <Banner
          icon="clock"
          message={t("today.earlierPending", {
            dates: formatList([...pendingDates], language),
          })}
        />
      )}
      <YesterdayOffer onOpenFeedback={onOpenFeedback} />
    </>
  );
}

export { FeedbackNotices };
