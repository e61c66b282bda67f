import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";

import { Button } from "@/components/ui/Button";
import { Sheet } from "@/components/ui/Sheet";
import type { DatePickerProps } from "@/device/DatePicker";
import { getDevice } from "@/device/services";
import { useLanguage } from "@/i18n/language";

type PickerModalProps = Pick<
  DatePickerProps,
  "mode" | "minimumDate" | "maximumDate"
> & {
  title: string;
  initialValue: Date;
  onConfirm: (value: Date) => void;
  onClose: () => void;
};

/** The system's date or time dialog on Android, and a sheet on iOS. It is open while mounted. */
function PickerModal({
  title,
  initialValue,
  onConfirm,
  onClose,
  ...pickerOptions
}: PickerModalProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { DatePicker } = getDevice();
  const [value, setValue] = useState(initialValue);
  const pickerProps = {
    ...pickerOptions,
    value,
    language,
    label: title,
    onDismiss: onClose,
  };

  function confirmValue(confirmedValue: Date): void {
    onClose();
    onConfirm(confirmedValue);
  }

  if (Platform.OS === "android") {
    return <DatePicker {...pickerProps} onChange={confirmValue} />;
  }
  return (
    <Sheet
      isOpen
      title={title}
      onClose={onClose}
      footer={
        <Button label={t("common.done")} onPress={() => confirmValue(value)} />
      }
    >
      <DatePicker {...pickerProps} onChange={setValue} />
    </Sheet>
  );
}

export { PickerModal };
