import type { ReactElement } from "react";
import { View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { radius, spacing } from "@/constants/theme";
import { createStyles } from "@/hooks/theme/styles";
import { formatRelativeDay } from "@/i18n/format";
import { useLanguage } from "@/i18n/language";
import type { CalendarDate } from "@/utils/calendar-date";

type DaySeparatorProps = { date: CalendarDate; today: CalendarDate };

function DaySeparator({ date, today }: DaySeparatorProps): ReactElement {
  const styles = useStyles();
  const language = useLanguage();

  return (
    <View style={styles.separator}>
      <AppText
        role="heading"
        variant="caption"
        weight="medium"
        color="textMuted"
        align="center"
      >
        {formatRelativeDay(date, language, today)}
      </AppText>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  separator: {
    alignSelf: "center",
    marginTop: spacing.sm,
    marginBottom: spacing.md,
    paddingVertical: 3,
    paddingHorizontal: spacing.md,
    borderRadius: radius.pill,
    backgroundColor: colors.field,
  },
}));

export { DaySeparator };
