import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { ListRow } from "@/components/ui/ListRow";
import { ListSection } from "@/components/ui/ListSection";
import { PickerModal } from "@/components/ui/PickerModal";
import { DOSAGE_RANGES } from "@/constants/limits";
import { reminderActions, useReminderSettings } from "@/context/reminder-store";
import {
  parseTimeOfDay,
  type TimeOfDay,
  toTimeOfDay,
} from "@/utils/reminder-plan";

import { ReminderTimeRow } from "./ReminderTimeRow";

/** `editedTime` is null while a time is being added. */
type PickerState = { editedTime: TimeOfDay | null };

const MAX_TIME_COUNT = DOSAGE_RANGES.perDay.max;
const SUGGESTED_TIME = "09:00";

function ReminderTimes(): ReactElement {
  const { t } = useTranslation();
  const { times } = useReminderSettings();
  const [picker, setPicker] = useState<PickerState | null>(null);

  function omitTime(omittedTime: TimeOfDay | null): TimeOfDay[] {
    return times.filter((time) => time !== omittedTime);
  }

  return (
    <>
      <ListSection
        title={t("reminders.times")}
        footnote={t("reminders.privacy")}
      >
        {times.map((time) => (
          <ReminderTimeRow
            key={time}
            time={time}
            isRemovable={times.length > 1}
            onEdit={() => setPicker({ editedTime: time })}
            onRemove={() => reminderActions.setTimes(omitTime(time))}
          />
        ))}
        {times.length < MAX_TIME_COUNT && (
          <ListRow
            title={t("reminders.addTime")}
            icon="plus"
            tone="accent"
            trailing={null}
            onPress={() => setPicker({ editedTime: null })}
          />
        )}
      </ListSection>
      {picker && (
        <PickerModal
          mode="time"
          title={t("reminders.time")}
          initialValue={parseTimeOfDay(picker.editedTime ?? SUGGESTED_TIME)}
          onConfirm={(instant) =>
            reminderActions.setTimes([
              ...omitTime(picker.editedTime),
              toTimeOfDay(instant),
            ])
          }
          onClose={() => setPicker(null)}
        />
      )}
    </>
  );
}

export { ReminderTimes };
