import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { translateErrorCode } from "@/api/errors";
import { Banner } from "@/components/ui/Banner";
import { DEFERRED_ERROR_CODE } from "@/context/outbox-store";
import { useToday } from "@/hooks/app/today";
import { useDailyFeedback } from "@/hooks/feedback/daily-feedback";
import { useOutboxActions } from "@/hooks/sync/outbox";
import { formatDate } from "@/i18n/format";
import { useLanguage } from "@/i18n/language";
import type { CalendarDate } from "@/utils/calendar-date";
import { canSubmitFeedback } from "@/utils/feedback-request";

type RefusedFeedbackBannerProps = {
  date: CalendarDate;
  onOpenFeedback: (date: CalendarDate) => void;
};

/** Says why the feedback of `date` was not sent, and offers a new attempt if one can succeed. */
function RefusedFeedbackBanner({
  date,
  onOpenFeedback,
}: RefusedFeedbackBannerProps): ReactElement | null {
  const { t } = useTranslation();
  const language = useLanguage();
  const today = useToday();
  const { removeEntry, retryEntry } = useOutboxActions();
  const { feedback, refusedEntries } = useDailyFeedback(date);

  const lastEntry = refusedEntries.at(-1);
  if (!lastEntry?.errorCode) return null;
  const title = t("today.refused.title", { date: formatDate(date, language) });
  const reason = translateErrorCode(lastEntry.errorCode);
  const { comment } = lastEntry.request;

  if (lastEntry.errorCode === DEFERRED_ERROR_CODE) {
    const action = {
      label: t("common.retry"),
      onPress: (): void => retryEntry(lastEntry.id),
    };
    return (
      <Banner tone="accent" title={title} message={reason} action={action} />
    );
  }
  if (canSubmitFeedback({ date, today, hasFeedback: !!feedback })) {
    const action = {
      label: t("today.refused.resend"),
      onPress: (): void => onOpenFeedback(date),
    };
    return (
      <Banner tone="danger" title={title} message={reason} action={action} />
    );
  }
  return (
    <Banner
      tone="danger"
      title={title}
      message={
        comment ? t("today.refused.withComment", { reason, comment }) : reason
      }
      onDismiss={() => refusedEntries.forEach(({ id }) => removeEntry(id))}
    />
  );
}

export { RefusedFeedbackBanner };
