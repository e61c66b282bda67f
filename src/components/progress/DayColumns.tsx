import type { ReactElement } from "react";
import { Pressable, View } from "react-native";

import type { Schemas } from "@/api/types";
import { createStyles } from "@/hooks/theme/styles";
import type { CalendarDate } from "@/utils/calendar-date";

import { AXIS_WIDTH } from "./chart-layout";

type DayColumnsProps = {
  days: Schemas["AdherenceDay"][];
  selectedDate: CalendarDate;
  onSelect: (date: CalendarDate) => void;
};

/** One column for each day behind the plots. It takes the tap and marks a program change. */
function DayColumns({
  days,
  selectedDate,
  onSelect,
}: DayColumnsProps): ReactElement {
  const styles = useStyles();

  return (
    <View style={styles.columns}>
      {days.map(({ date, hasProgramChange }) => (
        <Pressable
          key={date}
          // The day buttons below the chart are the accessible alternative.
          accessible={false}
          tabIndex={-1}
          onPress={() => onSelect(date)}
          style={[
            styles.column,
            date === selectedDate && styles.selectedColumn,
          ]}
        >
          {hasProgramChange && (
            <>
              <View style={styles.changeMark} />
              <View style={styles.changeLine} />
            </>
          )}
        </Pressable>
      ))}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  columns: {
    position: "absolute",
    top: -4,
    bottom: 0,
    start: AXIS_WIDTH,
    end: 0,
    flexDirection: "row",
  },
  column: { flex: 1, alignItems: "center", borderRadius: 4 },
  selectedColumn: { backgroundColor: colors.accentSubtle },
  changeMark: {
    width: 6,
    height: 6,
    backgroundColor: colors.textMuted,
    transform: [{ rotate: "45deg" }],
  },
  changeLine: { flex: 1, width: 1, backgroundColor: colors.outline },
}));

export { DayColumns };
