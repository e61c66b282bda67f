import type { ReactElement } from "react";
import { type Control, useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { IconButton } from "@/components/ui/IconButton";
import { IconTile } from "@/components/ui/IconTile";
import { spacing } from "@/constants/theme";
import { useChangeAnnouncement } from "@/hooks/app/announcement";

const THRESHOLDS = {
  painThreshold: { min: 1, max: 10, icon: "bolt", tone: "danger" },
  missedDaysThreshold: { min: 1, max: 14, icon: "clock", tone: "neutral" },
} as const;

type ThresholdValues = Record<keyof typeof THRESHOLDS, number>;

type ThresholdFieldProps = {
  control: Control<ThresholdValues>;
  name: keyof ThresholdValues;
};

function ThresholdField({ control, name }: ThresholdFieldProps): ReactElement {
  const { t } = useTranslation();
  const { value, onChange } = useController({ control, name }).field;
  const { min, max, icon, tone } = THRESHOLDS[name];
  const label = t(`patients.review.${name}.label`);
  useChangeAnnouncement(String(value));

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <IconTile icon={icon} tone={tone} size={40} />
        <View style={styles.texts}>
          <AppText weight="medium">{label}</AppText>
          <AppText variant="label" color="textMuted">
            {t(`patients.review.${name}.hint`)}
          </AppText>
        </View>
      </View>
      <View style={styles.stepper}>
        <IconButton
          icon="minus"
          variant="secondary"
          label={t("patients.review.decrease", { label })}
          isDisabled={value <= min}
          onPress={() => onChange(value - 1)}
        />
        <AppText
          aria-live="polite"
          variant="display"
          direction="ltr"
          align="center"
          style={styles.value}
        >
          {value}
        </AppText>
        <IconButton
          icon="plus"
          variant="secondary"
          label={t("patients.review.increase", { label })}
          isDisabled={value >= max}
          onPress={() => onChange(value + 1)}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.lg },
  row: { flexDirection: "row", gap: spacing.md },
  texts: { flex: 1 },
  stepper: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
  },
  value: { minWidth: 88 },
});

export type { ThresholdValues };
export { ThresholdField };
