import { clamp } from "date-fns/clamp";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";

import { Button } from "@/components/ui/Button";
import { Sheet } from "@/components/ui/Sheet";
import { getDevice } from "@/device/services";
import { useLanguage } from "@/i18n/language";
import {
  type CalendarDate,
  parseCalendarDate,
  toCalendarDate,
} from "@/utils/calendar-date";

type DatePickerModalProps = {
  title: string;
  initialDate: CalendarDate;
  minimumDate?: CalendarDate;
  maximumDate?: CalendarDate;
  onConfirm: (date: CalendarDate) => void;
  onClose: () => void;
};

/** The system's date dialog on Android, and a sheet on iOS. It is open while mounted. */
function DatePickerModal({
  title,
  initialDate,
  minimumDate = "1900-01-01",
  maximumDate = "2100-12-31",
  onConfirm,
  onClose,
}: DatePickerModalProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { DatePicker } = getDevice();
  const range = {
    start: parseCalendarDate(minimumDate),
    end: parseCalendarDate(maximumDate),
  };
  const [selectedDate, setSelectedDate] = useState(
    clamp(parseCalendarDate(initialDate), range)
  );
  const pickerProps = {
    value: selectedDate,
    minimumDate: range.start,
    maximumDate: range.end,
    language,
    label: title,
    onDismiss: onClose,
  };

  function confirmDate(date: Date): void {
    onClose();
    onConfirm(toCalendarDate(date));
  }

  if (Platform.OS === "android") {
    return <DatePicker {...pickerProps} onChange={confirmDate} />;
  }
  return (
    <Sheet
      isOpen
      title={title}
      onClose={onClose}
      footer={
        <Button
          label={t("common.done")}
          onPress={() => confirmDate(selectedDate)}
        />
      }
    >
      <DatePicker {...pickerProps} onChange={setSelectedDate} />
    </Sheet>
  );
}

export { DatePickerModal };
