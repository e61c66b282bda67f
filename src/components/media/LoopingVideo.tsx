import { useEventListener } from "expo";
import { useVideoPlayer, VideoView, type VideoPlayer } from "expo-video";
import { useEffect, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useReducedMotion } from "react-native-reanimated";

import { IconButton } from "@/components/ui/IconButton";
import { spacing } from "@/constants/theme";
import { useIsForeground } from "@/hooks/app/foreground";

import { ImagePager } from "./ImagePager";
import { MediaImage } from "./MediaImage";

type LoopingVideoProps = {
  /** A later value is used only after a failure, so that a new URL signature restarts nothing. */
  uri: string;
  /** The first is shown until the video starts, and all of them replace a video that fails. */
  stillUrls?: string[];
  hasSound: boolean;
  isPaused?: boolean;
};

function configurePlayer(player: VideoPlayer): void {
  player.loop = true;
  player.muted = true;
  // A loop never ends, so the default would keep the phone from ever locking.
  player.keepScreenOnWhilePlaying = false;
  // Spoken cues and the user's music go on.
  player.audioMixingMode = "mixWithOthers";
}

function setPlayerMuted(player: VideoPlayer, isMuted: boolean): void {
  player.muted = isMuted;
}

/** Fills its parent. It starts muted, and under reduced motion it starts paused. */
function LoopingVideo({
  uri,
  stillUrls = [],
  hasSound,
  isPaused = false,
}: LoopingVideoProps): ReactElement {
  const { t } = useTranslation();
  const isForeground = useIsForeground();
  const [isPausedByUser, setIsPausedByUser] = useState(useReducedMotion());
  const [isMuted, setIsMuted] = useState(true);
  const [status, setStatus] = useState<"loading" | "rendered" | "failed">(
    "loading"
  );
  const [loadedUri, setLoadedUri] = useState(uri);
  const player = useVideoPlayer(loadedUri, configurePlayer);
  const shouldPlay = isForeground && !isPaused && !isPausedByUser;

  if (status === "failed" && uri !== loadedUri) {
    setLoadedUri(uri);
    setStatus("loading");
  }

  useEventListener(player, "statusChange", (event) => {
    if (event.status === "error") setStatus("failed");
  });

  useEffect(() => {
    if (shouldPlay) player.play();
    else player.pause();
  }, [player, shouldPlay]);

  useEffect(() => setPlayerMuted(player, isMuted), [player, isMuted]);

  if (status === "failed" && stillUrls.length > 0)
    return <ImagePager urls={stillUrls} />;
  return (
    <>
      <VideoView
        player={player}
        nativeControls={false}
        playsInline
        allowsVideoFrameAnalysis={false}
        // Android's default surface ignores rounded corners and screen transitions.
        surfaceType="textureView"
        onFirstFrameRender={() => setStatus("rendered")}
        style={styles.video}
      />
      {status === "loading" && !!stillUrls[0] && (
        <MediaImage
          url={stillUrls[0]}
          contentFit="contain"
          style={StyleSheet.absoluteFill}
        />
      )}
      <View style={styles.controls}>
        {hasSound && (
          <IconButton
            variant="overlay"
            icon={isMuted ? "volume-xmark" : "volume-high"}
            label={t(isMuted ? "media.soundOn" : "media.soundOff")}
            onPress={() => setIsMuted(!isMuted)}
          />
        )}
        {!isPaused && (
          <IconButton
            variant="overlay"
            icon={isPausedByUser ? "play" : "pause"}
            label={t(isPausedByUser ? "media.playVideo" : "media.pauseVideo")}
            onPress={() => setIsPausedByUser(!isPausedByUser)}
          />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  video: { width: "100%", height: "100%" },
  controls: {
    position: "absolute",
    end: spacing.sm,
    bottom: spacing.sm,
    flexDirection: "row",
    gap: spacing.sm,
  },
});

export { LoopingVideo };
