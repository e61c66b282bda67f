function createCrashReporter() {
  return { recordError: jest.fn() };
}

export { createCrashReporter };
