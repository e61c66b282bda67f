import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/ui/Button";
import { IconButton } from "@/components/ui/IconButton";
import { spacing } from "@/constants/theme";
import type { Player } from "@/hooks/player/player-session";
import { useDirection } from "@/i18n/language";
import type { PlayerSession, SessionItem } from "@/utils/player/session";
import { canStepBack } from "@/utils/player/transitions";

type PlayerControlsProps = { player: Player; item: SessionItem };

const CONTROL_SIZE = 56;

const MAIN_ACTION_ICONS = {
  start: "play",
  finishSet: "check",
  pause: "pause",
  resume: "play",
};

function getMainAction({
  phase,
  countdown,
}: PlayerSession): keyof typeof MAIN_ACTION_ICONS {
  if (countdown) return countdown.status === "running" ? "pause" : "resume";
  return phase === "reps" ? "finishSet" : "start";
}

function PlayerControls({
  player: { session, dispatch },
  item,
}: PlayerControlsProps): ReactElement {
  const { t } = useTranslation();
  // The buttons swap sides with the layout, and each icon points away from the center.
  const isMirrored = useDirection() === "rtl";
  const mainAction = getMainAction(session);

  return (
    <View style={styles.row}>
      <IconButton
        icon={isMirrored ? "forward-step" : "backward-step"}
        variant="secondary"
        size={CONTROL_SIZE}
        label={t("player.back")}
        isDisabled={!canStepBack(session, item)}
        onPress={() => dispatch("back")}
      />
      <Button
        label={t(`player.${mainAction}`)}
        icon={MAIN_ACTION_ICONS[mainAction]}
        onPress={() => dispatch(mainAction)}
        style={styles.mainButton}
      />
      <IconButton
        icon={isMirrored ? "backward-step" : "forward-step"}
        variant="secondary"
        size={CONTROL_SIZE}
        label={t("player.skip")}
        onPress={() => dispatch("skip")}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  mainButton: {
    flex: 1,
    minHeight: CONTROL_SIZE,
    paddingHorizontal: spacing.sm,
  },
});

export { PlayerControls };
