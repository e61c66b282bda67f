type VideoCompressor = object;

const videoCompressor: VideoCompressor = {};

export type { VideoCompressor };
export { videoCompressor };
