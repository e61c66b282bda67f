import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from "expo-image-picker";

import { mediaPicker } from "../media-picker";

jest.mock("expo-image-picker", () => ({
  launchCameraAsync: jest.fn(async () => ({ canceled: true, assets: null })),
  launchImageLibraryAsync: jest.fn(async () => ({
    canceled: true,
    assets: null,
  })),
  requestCameraPermissionsAsync: jest.fn(async () => ({ granted: true })),
}));

beforeEach(() => jest.clearAllMocks());

it("returns a video with its duration in milliseconds", async () => {
  launchImageLibraryAsync.mockResolvedValueOnce({
    assets: [{ uri: "file:///cache/a.MOV", duration: 30_000 }],
  });

  expect(
    await mediaPicker.pickMedia({ kind: "video", source: "library" })
  ).toEqual([{ uri: "file:///cache/a.MOV", durationMs: 30_000 }]);
});

it("returns no media when the user cancels", async () => {
  expect(
    await mediaPicker.pickMedia({ kind: "image", source: "library" })
  ).toEqual([]);
});

it("picks several images in the order of their selection", async () => {
  await mediaPicker.pickMedia({
    kind: "image",
    source: "library",
    maxCount: 4,
  });

  expect(launchImageLibraryAsync).toHaveBeenCalledWith(
    expect.objectContaining({
      allowsMultipleSelection: true,
      selectionLimit: 4,
      orderedSelection: true,
    })
  );
});

it("opens the library without asking for the camera", async () => {
  await mediaPicker.pickMedia({ kind: "image", source: "library" });

  expect(requestCameraPermissionsAsync).not.toHaveBeenCalled();
});

it("limits a recording to 60 seconds", async () => {
  await mediaPicker.pickMedia({ kind: "video", source: "camera" });

  expect(launchCameraAsync).toHaveBeenCalledWith(
    expect.objectContaining({ mediaTypes: "videos", videoMaxDuration: 60 })
  );
});

it("reports a denied camera permission", async () => {
  requestCameraPermissionsAsync.mockResolvedValueOnce({ granted: false });

  expect(await mediaPicker.pickMedia({ kind: "image", source: "camera" })).toBe(
    "denied"
  );
});

it("reports the denied storage permission of Android 9", async () => {
  launchCameraAsync.mockRejectedValueOnce(
    Object.assign(new Error(), { code: "ERR_USER_REJECTED_PERMISSIONS" })
  );

  expect(await mediaPicker.pickMedia({ kind: "image", source: "camera" })).toBe(
    "denied"
  );
});

it("rejects when the camera fails for another reason", async () => {
  launchCameraAsync.mockRejectedValueOnce(new Error("Camera not available"));

  await expect(
    mediaPicker.pickMedia({ kind: "image", source: "camera" })
  ).rejects.toThrow("Camera not available");
});
