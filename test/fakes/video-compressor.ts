function createVideoCompressor() {
  return { compressVideo: jest.fn(async (uri) => `${uri}.compressed`) };
}

export { createVideoCompressor };
