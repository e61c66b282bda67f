import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Avatar } from "@/components/ui/Avatar";
import { UserText } from "@/components/ui/UserText";
import { maxFontScales, spacing } from "@/constants/theme";
import { useUser } from "@/context/user-context";
import { createStyles } from "@/hooks/theme/styles";

/** Tells a patient whom they are writing to, and that messages are not for emergencies. */
function TherapistHeader(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const name = useUser().therapist?.displayName ?? "";

  return (
    <View style={styles.header}>
      <Avatar name={name} tone="info" />
      <View style={styles.texts}>
        <UserText
          role="heading"
          weight="semibold"
          numberOfLines={1}
          maxFontSizeMultiplier={maxFontScales.compact}
        >
          {name}
        </UserText>
        <AppText
          variant="caption"
          color="textMuted"
          maxFontSizeMultiplier={maxFontScales.compact}
        >
          {t("messages.emergencyNotice")}
        </AppText>
      </View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.gutter,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  texts: { flex: 1 },
}));

export { TherapistHeader };
