import { useKeepAwake } from "expo-keep-awake";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { radius, sizes, spacing } from "@/constants/theme";
import { createStyles } from "@/hooks/theme/styles";
import { formatPercent } from "@/i18n/format";

type TaskProgressProps = {
  label: string;
  fraction: number;
  onCancel: () => void;
};

function TaskProgress({
  label,
  fraction,
  onCancel,
}: TaskProgressProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const percent = Math.round(fraction * 100);
  // An automatic lock would suspend the app and fail a compression or an upload.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  return (
    <View style={styles.row}>
      <View
        accessible
        role="progressbar"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={styles.progress}
      >
        <View style={styles.labels}>
          <AppText variant="label" weight="medium" style={styles.label}>
            {label}
          </AppText>
          <AppText variant="label" color="textMuted" direction="ltr">
            {formatPercent(percent)}
          </AppText>
        </View>
        <View style={styles.track}>
          <View style={[styles.fill, { width: `${percent}%` }]} />
        </View>
      </View>
      <Button
        variant="secondary"
        size="small"
        label={t("common.cancel")}
        onPress={onCancel}
      />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.lg,
    minHeight: sizes.button,
  },
  progress: { flex: 1, gap: 6 },
  labels: { flexDirection: "row", gap: spacing.sm },
  label: { flex: 1 },
  track: {
    height: 8,
    borderRadius: radius.pill,
    backgroundColor: colors.field,
  },
  fill: { flex: 1, borderRadius: radius.pill, backgroundColor: colors.info },
}));

export { TaskProgress };
