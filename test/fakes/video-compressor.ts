function createVideoCompressor() {
  return {};
}

export { createVideoCompressor };
