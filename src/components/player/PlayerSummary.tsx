import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { FeedbackSheet } from "@/components/feedback/FeedbackSheet";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { Screen } from "@/components/ui/Screen";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { useToday } from "@/hooks/app/today";
import { useDailyFeedback } from "@/hooks/feedback/daily-feedback";
import {
  type Checklist,
  getRemainingItems,
  isChecklistComplete,
} from "@/utils/checklist";

type PlayerSummaryProps = { checklist: Checklist; onClose: () => void };

/** The end of a session. After the day's last round, it opens the feedback sheet. */
function PlayerSummary({
  checklist,
  onClose,
}: PlayerSummaryProps): ReactElement {
  const { t } = useTranslation();
  const isToday = useToday() === checklist.date;
  const { feedback } = useDailyFeedback(checklist.date);
  const isComplete = isChecklistComplete(checklist);
  const needsFeedback = isComplete && !feedback;
  const [isSheetOpen, setIsSheetOpen] = useState(needsFeedback);

  function getMessage(): string {
    if (!isToday && checklist.isFeedbackOutdated)
      return t("player.summary.closed");
    if (checklist.rows.length === 0) return t("player.itemEdited");
    if (isToday && !isComplete)
      return t("player.summary.remaining", {
        count: getRemainingItems(checklist).length,
      });
    return t(
      needsFeedback ?
        "today.allDone.needsFeedback"
      : "today.allDone.hasFeedback"
    );
  }

  return (
    <Screen
      variant="scroll"
      header={<ScreenHeader variant="close" onBack={onClose} />}
      footer={
        needsFeedback ?
          <Button
            label={t("player.summary.giveFeedback")}
            onPress={() => setIsSheetOpen(true)}
          />
        : <Button label={t("player.summary.close")} onPress={onClose} />
      }
    >
      <EmptyState
        illustration={isComplete ? "done" : "exercise"}
        title={t(
          isComplete ? "player.summary.allDone" : "player.summary.roundDone"
        )}
        message={getMessage()}
      />
      {isSheetOpen && (
        <FeedbackSheet
          date={checklist.date}
          onClose={() => setIsSheetOpen(false)}
          onSubmit={onClose}
        />
      )}
    </Screen>
  );
}

export { PlayerSummary };
