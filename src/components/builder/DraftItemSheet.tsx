import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { ActionTile } from "@/components/programs/ActionTile";
import { Button } from "@/components/ui/Button";
import { Sheet } from "@/components/ui/Sheet";
import { spacing } from "@/constants/theme";
import { draftActions, useOpenDraft } from "@/context/program-draft-store";
import { removeDraftItem } from "@/hooks/builder/draft-items";
import { useLanguage } from "@/i18n/language";
import { getExerciseName } from "@/utils/exercise-name";

import { DraftItemFields } from "./DraftItemFields";

type DraftItemSheetProps = { itemId: string | null; onClose: () => void };

/** The options of one item. It is open while `itemId` is an item of the open draft. */
function DraftItemSheet({
  itemId,
  onClose,
}: DraftItemSheetProps): ReactElement | null {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useNavigation();
  const items = useOpenDraft((draft) => draft.items) ?? [];
  const index = items.findIndex(({ id }) => id === itemId);
  const item = items[index];

  if (!item) return null;
  return (
    <Sheet
      isOpen
      title={getExerciseName(item.exercise, language)}
      subtitle={t("builder.item.position", {
        position: index + 1,
        total: items.length,
      })}
      onClose={onClose}
      footer={<Button label={t("common.done")} onPress={onClose} />}
    >
      <DraftItemFields itemId={item.id} />
      <View style={styles.actions}>
        <ActionTile
          icon="arrow-up"
          label={t("builder.item.moveUp")}
          isDisabled={index === 0}
          onPress={() => draftActions.moveItem(index, index - 1)}
        />
        <ActionTile
          icon="arrow-down"
          label={t("builder.item.moveDown")}
          isDisabled={index === items.length - 1}
          onPress={() => draftActions.moveItem(index, index + 1)}
        />
        <ActionTile
          icon="eye"
          label={t("builder.item.view")}
          onPress={() => {
            onClose();
            navigation.navigate("ExerciseDetail", {
              exerciseId: item.exercise.id,
            });
          }}
        />
        <ActionTile
          icon="trash-can"
          label={t("common.remove")}
          variant="danger"
          onPress={() => {
            onClose();
            removeDraftItem(item);
          }}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: "row", gap: spacing.sm },
});

export { DraftItemSheet };
