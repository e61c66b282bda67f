import { format, isValid, parse } from "date-fns";
import type { ChangeEvent, ReactElement } from "react";

import { fontFamilies, fontSizes, radius, spacing } from "@/constants/theme";
import type { DatePickerProps } from "@/device/DatePicker";
import { useColors } from "@/hooks/theme/colors";

const INPUT_PATTERNS = { date: "yyyy-MM-dd", time: "HH:mm" };

function DatePicker({
  mode = "date",
  value,
  minimumDate,
  maximumDate,
  label,
  onChange,
}: DatePickerProps): ReactElement {
  const colors = useColors();
  const pattern = INPUT_PATTERNS[mode];

  function handleChange({ target }: ChangeEvent<HTMLInputElement>): void {
    const date = parse(target.value, pattern, value);
    if (target.validity.valid && isValid(date)) onChange(date);
  }

  return (
    <input
      type={mode}
      aria-label={label}
      defaultValue={format(value, pattern)}
      min={minimumDate && format(minimumDate, pattern)}
      max={maximumDate && format(maximumDate, pattern)}
      onChange={handleChange}
      style={{
        padding: spacing.lg,
        border: "none",
        borderRadius: radius.card,
        background: colors.field,
        color: colors.text,
        colorScheme: "light dark",
        fontFamily: fontFamilies.regular,
        fontSize: fontSizes.heading,
      }}
    />
  );
}

export { DatePicker };
