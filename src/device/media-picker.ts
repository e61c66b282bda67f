import * as ImagePicker from "expo-image-picker";

import { LIMITS } from "@/constants/limits";

type PickRequest = {
  kind: "image" | "video";
  source: "camera" | "library";
  maxCount?: number;
};
type PickedMedia = { uri: string; durationMs: number | null };

type MediaPicker = {
  /** Resolves to an empty array when the user cancels. */
  pickMedia: (request: PickRequest) => Promise<PickedMedia[] | "denied">;
};

const mediaPicker: MediaPicker = {
  async pickMedia({ kind, source, maxCount = 1 }) {
    // The system's photo picker needs no permission on either platform.
    if (source === "camera") {
      const { granted } = await ImagePicker.requestCameraPermissionsAsync();
      if (!granted) return "denied";
    }
    const launchPicker =
      source === "camera" ?
        ImagePicker.launchCameraAsync
      : ImagePicker.launchImageLibraryAsync;
    const { assets } = await launchPicker({
      mediaTypes: kind === "image" ? "images" : "videos",
      allowsMultipleSelection: maxCount > 1,
      selectionLimit: maxCount,
      videoMaxDuration: LIMITS.videoSeconds,
    });
    return (assets ?? []).map(({ uri, duration }) => ({
      uri,
      durationMs: duration ?? null,
    }));
  },
};

export type { MediaPicker, PickedMedia, PickRequest };
export { mediaPicker };
