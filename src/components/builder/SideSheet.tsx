import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { ExerciseThumbnail } from "@/components/programs/ExerciseThumbnail";
import { BilingualText } from "@/components/ui/BilingualText";
import { Button } from "@/components/ui/Button";
import { Sheet } from "@/components/ui/Sheet";
import { spacing } from "@/constants/theme";
import { draftActions, useOpenDraft } from "@/context/program-draft-store";
import { useDirection } from "@/i18n/language";
import { needsSide } from "@/utils/program-draft";
import { getOrderedSides } from "@/utils/sides";

function setMissingSides(side: "left" | "right"): void {
  draftActions.updateItems((item) => (needsSide(item) ? { side } : {}));
}

/** Asks once for the side of a template's one-sided items. It is open while any lacks one. */
function SideSheet({ onDismiss }: { onDismiss: () => void }): ReactElement {
  const { t } = useTranslation();
  const direction = useDirection();
  const items = useOpenDraft((draft) => draft.items.filter(needsSide)) ?? [];

  return (
    <Sheet
      isOpen={items.length > 0}
      title={t("builder.side.title")}
      subtitle={t("builder.side.message")}
      onClose={onDismiss}
      footer={
        <View style={styles.row}>
          {getOrderedSides(direction).map((side) => (
            <Button
              key={side}
              label={t(`dosage.side.${side}`)}
              onPress={() => setMissingSides(side)}
              style={styles.fill}
            />
          ))}
        </View>
      }
    >
      <View style={styles.items}>
        {items.map(({ id, exercise }) => (
          <View key={id} style={styles.row}>
            <ExerciseThumbnail url={exercise.thumbnailUrl} width={64} />
            <BilingualText
              en={exercise.nameEn}
              ar={exercise.nameAr}
              weight="medium"
              style={styles.fill}
            />
          </View>
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  items: { gap: spacing.sm },
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  fill: { flex: 1 },
});

export { SideSheet };
