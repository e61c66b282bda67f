import { clamp } from "date-fns/clamp";
import type { ReactElement } from "react";

import { PickerModal } from "@/components/ui/PickerModal";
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

function DatePickerModal({
  title,
  initialDate,
  minimumDate = "1900-01-01",
  maximumDate = "2100-12-31",
  onConfirm,
  onClose,
}: DatePickerModalProps): ReactElement {
  const range = {
    start: parseCalendarDate(minimumDate),
    end: parseCalendarDate(maximumDate),
  };

  return (
    <PickerModal
      title={title}
      initialValue={clamp(parseCalendarDate(initialDate), range)}
      minimumDate={range.start}
      maximumDate={range.end}
      onConfirm={(date) => onConfirm(toCalendarDate(date))}
      onClose={onClose}
    />
  );
}

export { DatePickerModal };
