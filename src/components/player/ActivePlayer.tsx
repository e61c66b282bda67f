import type { ReactElement } from "react";

import { useIsMuted } from "@/context/player-store";
import { usePlayerClock } from "@/hooks/player/player-clock";
import { usePlayerCues } from "@/hooks/player/player-cues";
import type { Player } from "@/hooks/player/player-session";
import { useHasVoice } from "@/hooks/player/voice";

import { PlayerExercise } from "./PlayerExercise";
import { PlayerSummary } from "./PlayerSummary";

type ActivePlayerProps = { player: Player; onClose: () => void };

/** Runs the clock and the cues of `player`, and shows its exercise or its summary. */
function ActivePlayer({ player, onClose }: ActivePlayerProps): ReactElement {
  const { checklist, currentItem } = player;
  const hasVoice = useHasVoice();
  const isMuted = useIsMuted();

  usePlayerClock(player);
  usePlayerCues(player, hasVoice === true && !isMuted);

  if (!currentItem)
    return <PlayerSummary checklist={checklist} onClose={onClose} />;
  return (
    <PlayerExercise
      player={player}
      item={currentItem}
      isVoiceMissing={hasVoice === false}
    />
  );
}

export { ActivePlayer };
