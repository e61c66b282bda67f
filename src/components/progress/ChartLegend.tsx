import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { spacing } from "@/constants/theme";

const ENTRIES = [
  {
    labelKey: "progress.dayKinds.missed",
    icon: { name: "circle", color: "outline", isOutlined: true },
  },
  { labelKey: "progress.reportedZero", icon: { name: "minus", color: "info" } },
  {
    labelKey: "progress.programChanged",
    icon: { name: "diamond", color: "textMuted" },
  },
] as const;

function ChartLegend(): ReactElement {
  const { t } = useTranslation();

  return (
    <View aria-hidden style={styles.legend}>
      {ENTRIES.map(({ labelKey, icon }) => (
        <View key={labelKey} style={styles.entry}>
          <Icon {...icon} size={9} />
          <AppText variant="caption" color="textMuted">
            {t(labelKey)}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "center",
    columnGap: spacing.md,
  },
  entry: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
});

export { ChartLegend };
