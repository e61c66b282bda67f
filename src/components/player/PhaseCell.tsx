import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { maxFontScales, radius, spacing } from "@/constants/theme";
import { useChangeAnnouncement } from "@/hooks/app/announcement";
import { useClockValue } from "@/hooks/app/clock";
import { createStyles } from "@/hooks/theme/styles";
import {
  getRemainingMs,
  type PlayerSession,
  type SessionItem,
} from "@/utils/player/session";

import { CountdownFill } from "./CountdownFill";

type PhaseCellProps = { session: PlayerSession; item: SessionItem };

const REFRESH_INTERVAL_MS = 100;

function formatSeconds(seconds: number): string {
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, "0")}`;
}

/** What to do now, with its time or count, large enough to read from the floor. */
function PhaseCell({ session, item }: PhaseCellProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { phase, countdown } = session;
  const seconds = useClockValue(
    (now) =>
      countdown ?
        Math.ceil(getRemainingMs(countdown, now) / 1000)
      : item.holdSec,
    REFRESH_INTERVAL_MS
  );

  useChangeAnnouncement(t(`player.phases.${phase}`));

  function getHint(): string | null {
    if (countdown)
      return countdown.status === "paused" ? t("player.paused") : null;
    return t(phase === "reps" ? "player.repsHint" : "player.readyHint");
  }
  const hint = getHint();

  return (
    <View accessible role="timer" style={styles.cell}>
      {countdown && <CountdownFill countdown={countdown} />}
      <View style={styles.content}>
        <View collapsable={false} aria-live="polite" style={styles.labels}>
          <AppText
            variant="heading"
            maxFontSizeMultiplier={maxFontScales.compact}
          >
            {t(`player.phases.${phase}`)}
          </AppText>
          {hint !== null && (
            <AppText
              variant="label"
              color={countdown ? "text" : "textMuted"}
              maxFontSizeMultiplier={maxFontScales.compact}
            >
              {hint}
            </AppText>
          )}
        </View>
        <AppText
          weight="semibold"
          direction="ltr"
          allowFontScaling={false}
          style={styles.figure}
        >
          {phase === "reps" ?
            t("player.repCount", { reps: item.reps })
          : formatSeconds(seconds)}
        </AppText>
      </View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  cell: {
    overflow: "hidden",
    borderRadius: radius.card,
    backgroundColor: colors.field,
  },
  content: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    minHeight: 92,
    paddingVertical: spacing.xs,
    paddingHorizontal: spacing.lg,
  },
  labels: { flex: 1 },
  figure: { fontSize: 52, fontVariant: ["tabular-nums"] },
}));

export { PhaseCell };
