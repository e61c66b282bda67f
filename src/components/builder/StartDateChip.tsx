import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Chip } from "@/components/ui/Chip";
import { DatePickerModal } from "@/components/ui/DatePickerModal";
import { draftActions } from "@/context/program-draft-store";
import { formatDate } from "@/i18n/format";
import { useLanguage } from "@/i18n/language";
import type { CalendarDate } from "@/utils/calendar-date";

type StartDateChipProps = {
  startDate: CalendarDate;
  today: CalendarDate;
  canStartInPast: boolean;
};

function StartDateChip({
  startDate,
  today,
  canStartInPast,
}: StartDateChipProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function getLabel(): string {
    if (startDate === today) return t("builder.dates.startsToday");
    const date = formatDate(startDate, language, "short");
    return t(
      startDate > today ? "programs.period.starts" : "programs.period.since",
      { date }
    );
  }

  return (
    <>
      <Chip
        icon="calendar"
        label={getLabel()}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <DatePickerModal
          title={t("builder.dates.startDate")}
          initialDate={startDate}
          minimumDate={canStartInPast ? undefined : today}
          onConfirm={(date) => draftActions.updateDraft({ startDate: date })}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

export { StartDateChip };
