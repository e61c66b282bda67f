import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { IconButton } from "@/components/ui/IconButton";
import { ProgressRing } from "@/components/ui/ProgressRing";
import { maxFontScales, sizes, spacing } from "@/constants/theme";
import { useDailyFeedback } from "@/hooks/feedback/daily-feedback";
import { useOpenPlayer } from "@/hooks/player/player-session";
import {
  type Checklist,
  countCompletion,
  getRemainingItems,
} from "@/utils/checklist";
import { estimateDurationMinutes } from "@/utils/dosage";

type DaySummaryProps = { checklist: Checklist };

const RING_SIZE = 60;

/** How much of the day is left, with the button that starts the player. */
function DaySummary({ checklist }: DaySummaryProps): ReactElement {
  const { t } = useTranslation();
  const openPlayer = useOpenPlayer();
  const { feedback } = useDailyFeedback(checklist.date);
  const { completedCount, scheduledCount } = countCompletion(checklist);
  const remainingItems = getRemainingItems(checklist);
  const isComplete = remainingItems.length === 0;

  const title =
    isComplete ?
      t("today.allDone.title")
    : t("today.remaining", { count: remainingItems.length });
  const subtitle =
    isComplete ?
      t(feedback ? "today.allDone.hasFeedback" : "today.allDone.needsFeedback")
    : t("dosage.duration", { count: estimateDurationMinutes(remainingItems) });

  return (
    <View style={styles.row}>
      {isComplete ?
        <ProgressRing progress={1} size={RING_SIZE} color="success">
          <Icon name="check" size={24} color="success" />
        </ProgressRing>
      : <ProgressRing
          progress={completedCount / scheduledCount}
          size={RING_SIZE}
          text={`${completedCount}/${scheduledCount}`}
        />
      }
      <View accessible aria-live="polite" style={styles.texts}>
        <AppText
          variant="heading"
          maxFontSizeMultiplier={maxFontScales.compact}
        >
          {title}
        </AppText>
        <AppText variant="label" color="textMuted">
          {subtitle}
        </AppText>
      </View>
      {!isComplete && (
        <IconButton
          icon="play"
          variant="primary"
          size={sizes.button}
          label={t("today.start")}
          onPress={() => openPlayer(checklist)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  texts: { flex: 1 },
});

export { DaySummary };
