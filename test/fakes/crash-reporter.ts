function createCrashReporter() {
  return { installHandlers: jest.fn(), recordError: jest.fn() };
}

export { createCrashReporter };
