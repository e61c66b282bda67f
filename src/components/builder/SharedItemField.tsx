import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { FieldError } from "@/components/ui/FieldError";
import { sizes, spacing } from "@/constants/theme";
import { useOpenDraft } from "@/context/program-draft-store";
import { applyToAllItems, type SharedField } from "@/hooks/builder/draft-items";
import type { DraftItem } from "@/utils/program-draft";

type SharedItemFieldProps = {
  item: DraftItem;
  field: SharedField;
  label: string;
  error?: string;
  children: ReactNode;
};

/** Labels a field of `item`, and offers "Apply to all" while another item has a different value. */
function SharedItemField({
  item,
  field,
  label,
  error,
  children,
}: SharedItemFieldProps): ReactElement {
  const { t } = useTranslation();
  const hasDifferentValues = useOpenDraft(({ items }) =>
    items.some((otherItem) => String(otherItem[field]) !== String(item[field]))
  );

  return (
    <View>
      <View style={styles.header}>
        <AppText variant="label" weight="medium">
          {label}
        </AppText>
        {hasDifferentValues && !error && (
          <Button
            variant="text"
            size="small"
            label={t("builder.item.applyToAll")}
            aria-label={t(`builder.item.applyToAllLabel.${field}`)}
            onPress={() => applyToAllItems(item, field)}
          />
        )}
      </View>
      {children}
      {!!error && <FieldError message={error} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignContent: "center",
    columnGap: spacing.md,
    alignItems: "center",
    justifyContent: "space-between",
    minHeight: sizes.touchTarget,
    // The touch target's spare height stands in for most of the gap above the field.
    marginTop: -spacing.md,
  },
});

export { SharedItemField };
