import type { VideoCompressor } from "@/device/video-compressor";

/** Passes the video on unchanged. */
const videoCompressor: VideoCompressor = {
  compressVideo: async (uri) => uri,
};

export { videoCompressor };
