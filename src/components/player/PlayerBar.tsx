import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { IconButton } from "@/components/ui/IconButton";
import { SpringPressable } from "@/components/ui/SpringPressable";
import { UserText } from "@/components/ui/UserText";
import { maxFontScales, radius, spacing } from "@/constants/theme";
import { playerActions } from "@/context/player-store";
import { showToast } from "@/context/toast-store";
import { usePlayer } from "@/hooks/player/player-session";
import { createStyles } from "@/hooks/theme/styles";
import { joinDetails } from "@/i18n/format";
import { useLanguage } from "@/i18n/language";
import { getExerciseName } from "@/utils/exercise-name";
import { getSetNumber } from "@/utils/player/session";

const TEXT_PROPS = {
  numberOfLines: 1,
  maxFontSizeMultiplier: maxFontScales.compact,
};

/** The minimized player. It renders nothing unless a session is in progress. */
function PlayerBar(): ReactElement | null {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useNavigation();
  const styles = useStyles();
  const player = usePlayer();

  if (!player?.currentItem) return null;
  const { session, currentItem: item } = player;
  const name = getExerciseName(item.exercise, language);

  function stopSession(): void {
    playerActions.saveSession(null);
    showToast({
      message: t("player.bar.stopped"),
      tone: "info",
      action: {
        label: t("common.undo"),
        onPress: () => playerActions.saveSession(session),
      },
    });
  }

  return (
    <View style={styles.container}>
      <View style={styles.bar}>
        <SpringPressable
          aria-label={t("player.bar.resume", { name })}
          onPress={() => navigation.navigate("Player")}
          pressedScale={0.985}
          style={styles.resumeButton}
        >
          <Icon name="circle-play" size={32} />
          <View style={styles.texts}>
            <UserText {...TEXT_PROPS} weight="semibold">
              {name}
            </UserText>
            <AppText {...TEXT_PROPS} variant="label">
              {joinDetails([
                t("player.paused"),
                t("player.set", {
                  number: getSetNumber(item),
                  total: item.sets,
                }),
              ])}
            </AppText>
          </View>
        </SpringPressable>
        <IconButton
          icon="xmark"
          label={t("player.bar.stop")}
          onPress={stopSession}
        />
      </View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  container: {
    padding: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  bar: {
    flexDirection: "row",
    alignItems: "center",
    paddingEnd: spacing.xs,
    borderRadius: radius.card,
    backgroundColor: colors.infoFill,
  },
  resumeButton: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingVertical: 6,
    paddingStart: spacing.md,
  },
  texts: { flex: 1 },
}));

export { PlayerBar };
