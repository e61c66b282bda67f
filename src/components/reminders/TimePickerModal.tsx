import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";

import { Button } from "@/components/ui/Button";
import { Sheet } from "@/components/ui/Sheet";
import { getDevice } from "@/device/services";
import { useLanguage } from "@/i18n/language";
import {
  parseTimeOfDay,
  type TimeOfDay,
  toTimeOfDay,
} from "@/utils/reminder-plan";

type TimePickerModalProps = {
  initialTime: TimeOfDay;
  onConfirm: (time: TimeOfDay) => void;
  onClose: () => void;
};

/** The system's time dialog on Android, and a sheet on iOS. It is open while mounted. */
function TimePickerModal({
  initialTime,
  onConfirm,
  onClose,
}: TimePickerModalProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { DatePicker } = getDevice();
  const [value, setValue] = useState(parseTimeOfDay(initialTime));
  const label = t("reminders.time");
  const pickerProps = {
    mode: "time",
    value,
    language,
    label,
    onDismiss: onClose,
  } as const;

  function confirmTime(instant: Date): void {
    onClose();
    onConfirm(toTimeOfDay(instant));
  }

  if (Platform.OS === "android")
    return <DatePicker {...pickerProps} onChange={confirmTime} />;
  return (
    <Sheet
      isOpen
      title={label}
      onClose={onClose}
      footer={
        <Button label={t("common.done")} onPress={() => confirmTime(value)} />
      }
    >
      <DatePicker {...pickerProps} onChange={setValue} />
    </Sheet>
  );
}

export { TimePickerModal };
