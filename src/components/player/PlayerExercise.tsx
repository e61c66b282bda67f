import { useKeepAwake } from "expo-keep-awake";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { ExerciseMedia } from "@/components/media/ExerciseMedia";
import { TherapistNote } from "@/components/today/TherapistNote";
import { Banner } from "@/components/ui/Banner";
import { BilingualText } from "@/components/ui/BilingualText";
import { Button } from "@/components/ui/Button";
import { Screen } from "@/components/ui/Screen";
import { spacing } from "@/constants/theme";
import type { Player } from "@/hooks/player/player-session";
import { isResting } from "@/utils/player/reducer";
import type { CurrentItem } from "@/utils/player/session";

import { NoVoiceNotice } from "./NoVoiceNotice";
import { PhaseCell } from "./PhaseCell";
import { PlayerControls } from "./PlayerControls";
import { PlayerHeader } from "./PlayerHeader";
import { PositionTags } from "./PositionTags";
import { StepsSection } from "./StepsSection";

type PlayerExerciseProps = {
  player: Player;
  item: CurrentItem;
  isVoiceMissing: boolean;
};

/** The height that must stay free beside the video for the countdown to need no scrolling. */
const RESERVED_HEIGHT = 400;
const MIN_MEDIA_HEIGHT = 150;
const MEDIA_ASPECT_RATIO = 4 / 3;

function PlayerExercise({
  player,
  item,
  isVoiceMissing,
}: PlayerExerciseProps): ReactElement {
  const { t } = useTranslation();
  const { session, dispatch } = player;
  const { exercise } = item;
  const mediaHeight = Math.max(
    useWindowDimensions().height - RESERVED_HEIGHT,
    MIN_MEDIA_HEIGHT
  );

  // Android rejects the deactivation when its activity is already gone.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  return (
    <Screen
      // A new key scrolls each exercise to its top.
      key={item.id}
      variant="scroll"
      header={
        <PlayerHeader session={session} isVoiceMissing={isVoiceMissing} />
      }
      footer={<PlayerControls player={player} item={item} />}
      contentStyle={styles.content}
    >
      {session.isItemEdited && <Banner message={t("player.itemEdited")} />}
      <View
        style={[styles.media, { maxWidth: mediaHeight * MEDIA_ASPECT_RATIO }]}
      >
        <ExerciseMedia
          exercise={exercise}
          isPaused={session.countdown?.status === "paused"}
        />
      </View>
      <View style={styles.titles}>
        <BilingualText
          role="heading"
          variant="title"
          en={exercise.nameEn}
          ar={exercise.nameAr}
        />
        <PositionTags item={item} repIndex={session.repIndex} />
      </View>
      <PhaseCell session={session} item={item} />
      {isResting(session) && (
        <Button
          label={t("player.skipRest")}
          variant="secondary"
          size="small"
          onPress={() => dispatch("skipRest")}
        />
      )}
      <TherapistNote note={item.note} />
      {isVoiceMissing && <NoVoiceNotice />}
      <StepsSection exercise={exercise} onReadAloud={() => dispatch("pause")} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md },
  media: { alignSelf: "center", width: "100%" },
  titles: { gap: spacing.xs },
});

export { PlayerExercise };
