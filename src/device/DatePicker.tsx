import DateTimePicker from "@react-native-community/datetimepicker";
import type { ReactElement } from "react";
import { Platform } from "react-native";
import useLatestCallback from "use-latest-callback";

import type { Language } from "@/i18n/language";

type DatePickerProps = {
  mode?: "date" | "time";
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  language: Language;
  label: string;
  onChange: (date: Date) => void;
  onDismiss: () => void;
};

const IOS_LOCALES = { en: "en_GB", ar: "ar@calendar=gregorian;numbers=latn" };

/** A dialog on Android and an inline wheel on iOS. */
function DatePicker({
  language,
  label,
  onChange,
  onDismiss,
  ...pickerProps
}: DatePickerProps): ReactElement {
  // Android resets the open dialog whenever a callback's identity changes.
  const handleChange = useLatestCallback((_event: unknown, date: Date) =>
    onChange(date)
  );
  const handleDismiss = useLatestCallback(onDismiss);

  return (
    <DateTimePicker
      {...pickerProps}
      accessibilityLabel={label}
      display={Platform.OS === "ios" ? "spinner" : "default"}
      locale={IOS_LOCALES[language]}
      onValueChange={handleChange}
      onDismiss={handleDismiss}
    />
  );
}

export type { DatePickerProps };
export { DatePicker };
