import { useEffect } from "react";

import { useIsScreenVisible } from "@/hooks/navigation/screen-visibility";

import type { Player } from "./player-session";

const TICK_INTERVAL_MS = 100;

/** Runs countdowns only while the player is on screen: a call, a lock or leaving pauses them. */
function usePlayerClock({ session, dispatch }: Player): void {
  const isVisible = useIsScreenVisible();
  const isRunning = session.countdown?.status === "running";

  useEffect(() => {
    if (!isVisible) return;
    // A countdown can be running at this point only if the app was killed during it.
    dispatch("interrupt");
    return () => dispatch("pause");
  }, [isVisible, dispatch]);

  useEffect(() => {
    if (!isRunning) return;
    const tickTimer = setInterval(() => dispatch("tick"), TICK_INTERVAL_MS);
    return () => clearInterval(tickTimer);
  }, [isRunning, dispatch]);
}

export { usePlayerClock };
