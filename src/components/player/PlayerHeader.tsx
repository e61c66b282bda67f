import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { IconButton } from "@/components/ui/IconButton";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { playerActions, useIsMuted } from "@/context/player-store";
import { showToast } from "@/context/toast-store";
import type { PlayerSession } from "@/utils/player/session";

import { SessionProgress } from "./SessionProgress";

type PlayerHeaderProps = { session: PlayerSession; isVoiceMissing: boolean };

function PlayerHeader({
  session,
  isVoiceMissing,
}: PlayerHeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isMuted = useIsMuted();

  return (
    <>
      <ScreenHeader
        title={t("player.title", {
          number: session.itemIndex + 1,
          total: session.items.length,
        })}
        leading={
          <IconButton
            icon="chevron-down"
            label={t("player.minimize")}
            onPress={navigation.goBack}
          />
        }
        actions={
          isVoiceMissing ?
            <IconButton
              icon="volume-xmark"
              color="textMuted"
              label={t("player.noVoice.title")}
              onPress={() =>
                showToast({
                  message: t("player.noVoice.message"),
                  tone: "info",
                })
              }
            />
          : <IconButton
              icon={isMuted ? "volume-xmark" : "volume-high"}
              label={t(isMuted ? "player.unmute" : "player.mute")}
              onPress={() => playerActions.setIsMuted(!isMuted)}
            />
        }
      />
      <SessionProgress session={session} />
    </>
  );
}

export { PlayerHeader };
