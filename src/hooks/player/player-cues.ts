import { impactAsync, ImpactFeedbackStyle } from "expo-haptics";
import { useEffect, useEffectEvent } from "react";

import { speakUtterances, stopSpeaking } from "@/device/speech";
import { useIsForeground } from "@/hooks/app/foreground";
import { useLanguage } from "@/i18n/language";
import { buildCue } from "@/utils/player/cues";

import type { Player } from "./player-session";

/** Marks the start of each phase with a vibration and, if `isSpoken`, with its spoken cue. */
function usePlayerCues(
  { session, currentItem }: Player,
  isSpoken: boolean
): void {
  const language = useLanguage();
  const isForeground = useIsForeground();
  const { phase, itemIndex, isItemEdited } = session;
  const finishedSetCount = currentItem?.finishedSetCount;
  const isPaused = session.countdown?.status === "paused";

  useEffect(() => {
    void impactAsync(
      phase === "hold" ? ImpactFeedbackStyle.Heavy : ImpactFeedbackStyle.Light
    );
  }, [phase]);

  const speakCue = useEffectEvent((): void =>
    speakUtterances(buildCue(phase, currentItem, language))
  );

  useEffect(() => {
    if (isSpoken && !isPaused) speakCue();
  }, [isSpoken, isPaused, phase, itemIndex, finishedSetCount, isItemEdited]);

  useEffect(() => {
    if (isSpoken && isForeground) return stopSpeaking;
  }, [isSpoken, isForeground]);
}

export { usePlayerCues };
