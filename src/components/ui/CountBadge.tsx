import type { ReactElement } from "react";
import { View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { maxFontScales, radius } from "@/constants/theme";
import { createStyles } from "@/hooks/theme/styles";

type CountBadgeProps = { count: number };

const MAX_DISPLAYED_COUNT = 99;

/** Renders nothing for 0. Include the count in the parent's accessible name. */
function CountBadge({ count }: CountBadgeProps): ReactElement | null {
  const styles = useStyles();

  if (count === 0) {
    return null;
  }
  return (
    <View style={styles.badge}>
      <AppText
        variant="caption"
        weight="semibold"
        color="onAccent"
        direction="ltr"
        maxFontSizeMultiplier={maxFontScales.compact}
      >
        {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
      </AppText>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  badge: {
    alignItems: "center",
    justifyContent: "center",
    minWidth: 22,
    minHeight: 22,
    paddingHorizontal: 6,
    borderRadius: radius.pill,
    backgroundColor: colors.accent,
  },
}));

export { CountBadge };
