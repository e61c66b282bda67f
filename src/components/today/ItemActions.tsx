import { selectionAsync } from "expo-haptics";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/Button";
import { checklistActions } from "@/context/checklist-store";
import { useOpenPlayer } from "@/hooks/player/player-session";
import { addRound, type Checklist, type ChecklistRow } from "@/utils/checklist";

type ItemActionsProps = { checklist: Checklist; row: ChecklistRow };

/** Starts the player on one of today's items, or counts a round that was done without it. */
function ItemActions({ checklist, row }: ItemActionsProps): ReactElement {
  const { t } = useTranslation();
  const openPlayer = useOpenPlayer();
  const { item, roundCount, isCompleted } = row;

  function countRound(): void {
    checklistActions.saveRow(checklist, addRound(row));
    void selectionAsync();
  }

  return (
    <>
      <Button
        label={t(isCompleted ? "today.item.repeat" : "today.item.start")}
        variant={isCompleted ? "secondary" : "primary"}
        icon="play"
        onPress={() => openPlayer(checklist, item.id)}
      />
      {!isCompleted && (
        <Button
          label={
            item.perDay === 1 ?
              t("today.item.markDone")
            : t("today.item.markRound", {
                roundNumber: roundCount + 1,
                perDay: item.perDay,
              })
          }
          variant="text"
          icon="check"
          onPress={countRound}
        />
      )}
    </>
  );
}

export { ItemActions };
