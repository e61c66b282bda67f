import Constants from "expo-constants";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Logo } from "@/components/ui/Logo";
import { spacing } from "@/constants/theme";

function AboutSection(): ReactElement {
  const { t } = useTranslation();

  return (
    <View style={styles.section}>
      <Logo size={36} />
      <AppText variant="label" weight="medium">
        {t("settings.version", { version: Constants.expoConfig?.version })}
      </AppText>
      <AppText variant="label" color="textMuted" align="center">
        {t("common.disclaimer")}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  section: {
    alignItems: "center",
    gap: spacing.sm,
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
});

export { AboutSection };
