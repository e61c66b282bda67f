import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { Schemas } from "@/api/types";
import { spacing } from "@/constants/theme";
import { useWeekOverview } from "@/hooks/feedback/week-overview";
import type { Checklist } from "@/utils/checklist";

import { WeekDay } from "./WeekDay";

type WeekStripProps = { program: Schemas["Program"]; checklist: Checklist };

/** The week of `checklist` at a glance. */
function WeekStrip({ program, checklist }: WeekStripProps): ReactElement {
  const days = useWeekOverview(program, checklist);

  return (
    <View style={styles.strip}>
      {days.map((day) => (
        <WeekDay
          key={day.date}
          day={day}
          isToday={day.date === checklist.date}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // Arabic weekday names need the card's padding too on a narrow screen.
  strip: { flexDirection: "row", marginHorizontal: -spacing.sm },
});

export { WeekStrip };
