import * as ImagePicker from "expo-image-picker";

import { LIMITS } from "@/constants/limits";
import { getNativeErrorCode } from "@/utils/native-error";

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

const ANDROID_DENIAL_CODE = "ERR_USER_REJECTED_PERMISSIONS";

async function launchCamera(
  options: ImagePicker.ImagePickerOptions
): Promise<ImagePicker.ImagePickerResult | "denied"> {
  const { granted } = await ImagePicker.requestCameraPermissionsAsync();
  if (!granted) return "denied";
  try {
    return await ImagePicker.launchCameraAsync(options);
  } catch (error) {
    // Up to Android 9, launching the camera also asks for the storage permission.
    if (getNativeErrorCode(error) === ANDROID_DENIAL_CODE) return "denied";
    throw error;
  }
}

const mediaPicker: MediaPicker = {
  async pickMedia({ kind, source, maxCount = 1 }) {
    // The system's photo picker needs no permission on either platform.
    const launchPicker =
      source === "camera" ? launchCamera : ImagePicker.launchImageLibraryAsync;
    const result = await launchPicker({
      mediaTypes: kind === "image" ? "images" : "videos",
      allowsMultipleSelection: maxCount > 1,
      selectionLimit: maxCount,
      orderedSelection: true,
      videoMaxDuration: LIMITS.videoSeconds,
    });
    if (result === "denied") return result;
    return (result.assets ?? []).map(({ uri, duration }) => ({
      uri,
      durationMs: duration ?? null,
    }));
  },
};

export type { MediaPicker, PickedMedia, PickRequest };
export { mediaPicker };
