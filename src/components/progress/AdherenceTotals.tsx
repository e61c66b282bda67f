import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { Schemas } from "@/api/types";
import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { maxFontScales, spacing } from "@/constants/theme";
import { formatPercent } from "@/i18n/format";

type AdherenceTotalsProps = {
  /** The figures of 30 days. */
  adherence: Schemas["Adherence"];
};

function AdherenceTotals({ adherence }: AdherenceTotalsProps): ReactElement {
  const { t } = useTranslation();
  const totals = [
    {
      label: t("common.today"),
      percent: adherence.days.at(-1)?.percent ?? null,
    },
    {
      label: t("progress.lastDays", { count: 7 }),
      percent: adherence.sevenDayAdherence,
    },
    {
      label: t("progress.lastDays", { count: 30 }),
      percent: adherence.periodAdherence,
    },
  ];

  return (
    <View style={styles.row}>
      {totals.map(({ label, percent }) => (
        <Card
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${formatPercent(percent)}`}
          style={styles.card}
        >
          <AppText
            variant="title"
            direction="ltr"
            numberOfLines={1}
            adjustsFontSizeToFit
            maxFontSizeMultiplier={maxFontScales.compact}
          >
            {formatPercent(percent)}
          </AppText>
          <AppText variant="caption" color="textMuted">
            {label}
          </AppText>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: spacing.sm },
  card: { flex: 1, paddingEnd: spacing.xs },
});

export { AdherenceTotals };
