import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Chip } from "@/components/ui/Chip";
import { DatePickerModal } from "@/components/ui/DatePickerModal";
import { OptionSheet } from "@/components/ui/OptionSheet";
import { draftActions } from "@/context/program-draft-store";
import { formatDate } from "@/i18n/format";
import { useLanguage } from "@/i18n/language";
import {
  addCalendarDays,
  type CalendarDate,
  DAYS_PER_WEEK,
} from "@/utils/calendar-date";

type EndDateChipProps = {
  startDate: CalendarDate;
  endDate: CalendarDate | null;
  today: CalendarDate;
};

const PRESET_WEEK_COUNTS = [2, 4, 6, 8];

function EndDateChip({
  startDate,
  endDate,
  today,
}: EndDateChipProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const [openSheet, setOpenSheet] = useState<"presets" | "calendar" | null>(
    null
  );

  // The presets of a program that has already started extend it from today.
  const firstDate = startDate > today ? startDate : today;
  const presets = PRESET_WEEK_COUNTS.map((weekCount) => {
    const lastDate = addCalendarDays(firstDate, weekCount * DAYS_PER_WEEK - 1);
    return {
      value: lastDate,
      label: t("builder.dates.weekCount", { count: weekCount }),
      description: formatDate(lastDate, language, "weekday"),
    };
  });
  const isCustom = endDate && !presets.some(({ value }) => value === endDate);

  function selectOption(value: string): void {
    if (value === "custom") return setOpenSheet("calendar");
    draftActions.updateDraft({ endDate: value === "none" ? null : value });
  }

  return (
    <>
      <Chip
        label={
          endDate ?
            t("builder.dates.endsOn", {
              date: formatDate(endDate, language, "short"),
            })
          : t("builder.dates.noEndDate")
        }
        onPress={() => setOpenSheet("presets")}
      />
      <OptionSheet
        isOpen={openSheet === "presets"}
        title={t("builder.dates.endDate")}
        options={[
          { value: "none", label: t("builder.dates.noEndDate") },
          ...presets,
          { value: "custom", label: t("common.chooseDate") },
        ]}
        value={isCustom ? "custom" : (endDate ?? "none")}
        onSelect={selectOption}
        onClose={() => setOpenSheet(null)}
      />
      {openSheet === "calendar" && (
        <DatePickerModal
          title={t("builder.dates.endDate")}
          initialDate={endDate ?? firstDate}
          minimumDate={startDate}
          onConfirm={(date) => draftActions.updateDraft({ endDate: date })}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </>
  );
}

export { EndDateChip };
