import { Video } from "react-native-compressor";

import { videoCompressor } from "@/device/video-compressor";

jest.mock("react-native-compressor", () => ({
  Video: {
    compress: jest.fn(async (_uri, { getCancellationId }) => {
      getCancellationId("job");
      return "file:///cache/output.mp4";
    }),
    cancelCompression: jest.fn(),
  },
}));

it("compresses to 1280 pixels instead of the library's default of 640", async () => {
  const onProgress = jest.fn();

  await videoCompressor.compressVideo("file:///cache/IMG_1.MOV", {
    signal: new AbortController().signal,
    onProgress,
  });

  expect(Video.compress).toHaveBeenLastCalledWith(
    "file:///cache/IMG_1.MOV",
    expect.objectContaining({ maxSize: 1280 }),
    onProgress
  );
});

it("rejects when the library returns the uncompressed input", async () => {
  Video.compress.mockResolvedValueOnce("file:///cache/IMG_1.MOV");

  const pendingUri = videoCompressor.compressVideo("file:///cache/IMG_1.MOV", {
    signal: new AbortController().signal,
    onProgress: jest.fn(),
  });

  await expect(pendingUri).rejects.toThrow("returned its input uri");
});

it("cancels the native job when the signal aborts", () => {
  const controller = new AbortController();
  videoCompressor.compressVideo("file:///cache/IMG_1.MOV", {
    signal: controller.signal,
    onProgress: jest.fn(),
  });

  controller.abort();

  expect(Video.cancelCompression).toHaveBeenCalledWith("job");
});
