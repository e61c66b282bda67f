import { selectionAsync } from "expo-haptics";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import useLatestCallback from "use-latest-callback";

import { spacing } from "@/constants/theme";
import { checklistActions } from "@/context/checklist-store";
import { type Checklist, findRow, setRowCompletion } from "@/utils/checklist";

import { ChecklistItem } from "./ChecklistItem";

type ChecklistItemsProps = { checklist: Checklist };

function ChecklistItems({ checklist }: ChecklistItemsProps): ReactElement {
  const saveCompletion = useLatestCallback(
    (itemId: string, isCompleted: boolean): void => {
      const row = findRow(checklist, itemId);
      if (!row) return;
      checklistActions.saveRow(checklist, setRowCompletion(row, isCompleted));
      void selectionAsync();
    }
  );

  return (
    <View style={styles.list}>
      {checklist.rows.map(({ item, roundCount, isCompleted }) => (
        <ChecklistItem
          key={item.id}
          item={item}
          roundCount={roundCount}
          isCompleted={isCompleted}
          onChange={saveCompletion}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ list: { gap: spacing.sm } });

export { ChecklistItems };
