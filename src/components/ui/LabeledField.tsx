import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { FieldError } from "@/components/ui/FieldError";
import { spacing } from "@/constants/theme";

type FieldLabelProps = {
  label: string;
  isOptional?: boolean;
  hint?: string;
  /** Translated text. It replaces the hint. */
  error?: string;
};

/** Puts a label above any control, and its hint or error below. */
function LabeledField({
  label,
  isOptional = false,
  hint,
  error,
  children,
}: FieldLabelProps & { children: ReactNode }): ReactElement {
  const { t } = useTranslation();

  return (
    <View style={styles.field}>
      <View style={styles.labelLine}>
        <AppText variant="label" weight="medium" style={styles.label}>
          {label}
        </AppText>
        {isOptional && (
          <AppText variant="label" color="textMuted">
            {t("common.optional")}
          </AppText>
        )}
      </View>
      {children}
      {!!error && <FieldError message={error} />}
      {!error && !!hint && (
        <AppText variant="caption" color="textMuted">
          {hint}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  labelLine: { flexDirection: "row", flexWrap: "wrap", columnGap: spacing.xs },
  label: { flexShrink: 1 },
});

export { LabeledField };
export type { FieldLabelProps };
