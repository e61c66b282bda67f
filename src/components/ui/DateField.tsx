import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { DatePickerModal } from "@/components/ui/DatePickerModal";
import { FieldFrame } from "@/components/ui/FieldFrame";
import { Icon } from "@/components/ui/Icon";
import {
  type FieldLabelProps,
  LabeledField,
} from "@/components/ui/LabeledField";
import { SpringPressable } from "@/components/ui/SpringPressable";
import { spacing } from "@/constants/theme";
import { formatDate } from "@/i18n/format";
import { useLanguage } from "@/i18n/language";
import { type CalendarDate, getToday } from "@/utils/calendar-date";

type DateFieldProps = FieldLabelProps & {
  /** Null or an empty string means that no date is chosen. */
  value: CalendarDate | null;
  onChange: (date: CalendarDate) => void;
  /** Where the picker opens when there is no value. Defaults to today. */
  initialDate?: CalendarDate;
  minimumDate?: CalendarDate;
  maximumDate?: CalendarDate;
};

function DateField({
  value,
  onChange,
  initialDate = getToday(),
  minimumDate,
  maximumDate,
  ...labelProps
}: DateFieldProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const dateText =
    value ? formatDate(value, language, "long") : t("common.chooseDate");

  return (
    <LabeledField {...labelProps}>
      <FieldFrame isFocused={isPickerOpen} isInvalid={!!labelProps.error}>
        <SpringPressable
          aria-label={labelProps.label}
          accessibilityValue={{ text: dateText }}
          onPress={() => setIsPickerOpen(true)}
          pressedScale={1}
          style={styles.button}
        >
          <Icon name="calendar" color="textMuted" />
          <AppText color={value ? "text" : "textMuted"} style={styles.dateText}>
            {dateText}
          </AppText>
        </SpringPressable>
      </FieldFrame>
      {isPickerOpen && (
        <DatePickerModal
          title={labelProps.label}
          initialDate={value || initialDate}
          minimumDate={minimumDate}
          maximumDate={maximumDate}
          onConfirm={onChange}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </LabeledField>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    padding: spacing.md,
  },
  dateText: { flex: 1 },
});

export { DateField };
export type { DateFieldProps };
