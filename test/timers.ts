/** A virtualized list renders its rows on timers, which would otherwise fire outside `act`. */
function fakeListTimers() {
  jest.useFakeTimers({
    doNotFake: ["nextTick", "queueMicrotask", "setImmediate"],
  });
}

export { fakeListTimers };
