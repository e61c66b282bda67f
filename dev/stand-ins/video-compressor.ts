import type { VideoCompressor } from "@/device/video-compressor";

const videoCompressor: VideoCompressor = {};

export { videoCompressor };
