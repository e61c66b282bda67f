import type { ReactElement } from "react";
import { View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Chip } from "@/components/ui/Chip";
import { ChipRow } from "@/components/ui/ChipRow";
import { Icon } from "@/components/ui/Icon";
import { SpringPressable } from "@/components/ui/SpringPressable";
import { maxFontScales, radius, sizes, spacing } from "@/constants/theme";
import { createStyles } from "@/hooks/theme/styles";
import { formatWeekday } from "@/i18n/format";
import { useLanguage } from "@/i18n/language";
import { ALL_DAYS_OF_WEEK } from "@/utils/calendar-date";
import { formatDaysOfWeek } from "@/utils/dosage";

type DaysOfWeekPickerProps = {
  value: number[];
  onChange: (daysOfWeek: number[]) => void;
};

const PRESETS = [ALL_DAYS_OF_WEEK, [1, 3, 5], [0, 2, 4]];

function DaysOfWeekPicker({
  value,
  onChange,
}: DaysOfWeekPickerProps): ReactElement {
  const language = useLanguage();
  const styles = useStyles();

  function toggleDay(day: number): void {
    onChange(
      value.includes(day) ?
        value.filter((selectedDay) => selectedDay !== day)
      : [...value, day].sort((a, b) => a - b)
    );
  }

  return (
    <>
      <View style={styles.days}>
        {ALL_DAYS_OF_WEEK.map((day) => {
          const isChecked = value.includes(day);
          const color = isChecked ? "onAccent" : "textMuted";
          return (
            <SpringPressable
              key={day}
              role="checkbox"
              aria-label={formatWeekday(day, language, "long")}
              aria-checked={isChecked}

              onPress={() => toggleDay(day)}
              style={styles.touchTarget}
            >
              <View style={[styles.day, isChecked && styles.checkedDay]}>
                <AppText
                  variant="caption"
                  weight="medium"
                  color={color}
                  numberOfLines={1}
                  adjustsFontSizeToFit
                  maxFontSizeMultiplier={maxFontScales.compact}
                >
                  {formatWeekday(day, language)}
                </AppText>
                <Icon
                  name={isChecked ? "check" : "minus"}
                  size={11}
                  color={color}
                />
              </View>
            </SpringPressable>
          );
        })}
      </View>
      <ChipRow>
        {PRESETS.map((days) => (
          <Chip
            key={days.join()}
            label={formatDaysOfWeek(days, language)}
            onPress={() => onChange(days)}
          />
        ))}
      </ChipRow>
    </>
  );
}

const useStyles = createStyles((colors) => ({
  days: {
    flexDirection: "row",
    alignSelf: "center",
    width: "100%",
    // On a narrow screen, the row extends into the gutters.
    minWidth: ALL_DAYS_OF_WEEK.length * sizes.touchTarget,
    marginBottom: spacing.xs,
  },
  touchTarget: { flex: 1, paddingHorizontal: spacing.xs / 2 },
  day: {
    alignItems: "center",
    justifyContent: "center",
    gap: 2,
    minHeight: sizes.field,
    borderRadius: radius.cell,
    backgroundColor: colors.field,
  },
  checkedDay: { backgroundColor: colors.accent },
}));

export { DaysOfWeekPicker };
