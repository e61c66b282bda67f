import { Video } from "react-native-compressor";

type CompressionOptions = {
  signal: AbortSignal;
  /** Receives the finished fraction, from 0 to 1. */
  onProgress: (fraction: number) => void;
};

type VideoCompressor = {
  /** Resolves to the URI of a temporary H.264 MP4. Rejects when `signal` aborts. */
  compressVideo: (uri: string, options: CompressionOptions) => Promise<string>;
};

/** The longer side. The library's bitrate at this size keeps 60 s near 14 MB. */
const MAX_SIDE_PIXELS = 1280;

const videoCompressor: VideoCompressor = {
  async compressVideo(uri, { signal, onProgress }) {
    const outputUri = await Video.compress(
      uri,
      {
        maxSize: MAX_SIDE_PIXELS,
        // One event for each percent instead of each frame.
        progressDivider: 1,
        getCancellationId: (cancellationId) =>
          signal.addEventListener("abort", () =>
            Video.cancelCompression(cancellationId)
          ),
      },
      onProgress
    );
    // When its export fails, as it does in the background, iOS resolves to the input.
    if (outputUri === uri)
      throw new Error("Video.compress returned its input uri");
    return outputUri;
  },
};

export type { VideoCompressor };
export { videoCompressor };
