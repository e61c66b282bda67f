import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { Schemas } from "@/api/types";
import { Tag } from "@/components/ui/Tag";
import { formatDate } from "@/i18n/format";
import { useLanguage } from "@/i18n/language";
import { addCalendarDays, type CalendarDate } from "@/utils/calendar-date";

type ReviewFlagsProps = { patient: Schemas["PatientSummary"] };

/** One tag for each fact that puts the patient under "To review". */
function ReviewFlags({ patient }: ReviewFlagsProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { today, highPain, missedDayCount, programEndsOn, unreadCount } =
    patient;

  function describePain({ pain, date }: Schemas["HighPain"]): string {
    if (date === today) return t("patients.flags.painToday", { pain });
    if (date === addCalendarDays(today, -1))
      return t("patients.flags.painYesterday", { pain });
    return t("patients.flags.painOnDate", {
      pain,
      date: formatDate(date, language, "short"),
    });
  }

  function describeProgramEnd(date: CalendarDate): string {
    if (date === today) return t("patients.flags.endsToday");
    if (date === addCalendarDays(today, 1))
      return t("patients.flags.endsTomorrow");
    return t("patients.flags.endsOnDate", {
      date: formatDate(date, language, "short"),
    });
  }

  return (
    <>
      {highPain && (
        <Tag tone="danger" icon="bolt" label={describePain(highPain)} />
      )}
      {missedDayCount !== null && (
        <Tag
          icon="clock"
          label={t("patients.flags.missedDays", { count: missedDayCount })}
        />
      )}
      {programEndsOn !== null && (
        <Tag
          tone="info"
          icon="flag-checkered"
          label={describeProgramEnd(programEndsOn)}
        />
      )}
      {unreadCount > 0 && (
        <Tag
          tone="accent"
          icon="comment"
          label={t("patients.flags.unread", { count: unreadCount })}
        />
      )}
    </>
  );
}

export { ReviewFlags };
