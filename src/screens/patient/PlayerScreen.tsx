import { type ReactElement, useCallback, useEffect } from "react";

import { ActivePlayer } from "@/components/player/ActivePlayer";
import { usePlayer } from "@/hooks/player/player-session";
import type { ScreenProps } from "@/navigation/routes";

function PlayerScreen({
  navigation,
}: ScreenProps<"Player">): ReactElement | null {
  const player = usePlayer();
  const hasSession = player !== null;
  const returnToToday = useCallback(
    () => navigation.popTo("PatientTabs", { screen: "Today" }),
    [navigation]
  );

  // A session that was left open overnight has expired.
  useEffect(() => {
    if (!hasSession) returnToToday();
  }, [hasSession, returnToToday]);

  return player && <ActivePlayer player={player} onClose={returnToToday} />;
}

export { PlayerScreen };
