import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Banner } from "@/components/ui/Banner";
import {
  playerActions,
  useIsVoiceNoticeDismissed,
} from "@/context/player-store";

function NoVoiceNotice(): ReactElement | null {
  const { t } = useTranslation();
  const isDismissed = useIsVoiceNoticeDismissed();

  if (isDismissed) return null;
  return (
    <Banner
      tone="neutral"
      icon="volume-xmark"
      title={t("player.noVoice.title")}
      message={t("player.noVoice.message")}
      onDismiss={playerActions.dismissVoiceNotice}
    />
  );
}

export { NoVoiceNotice };
