const player = {
  title: "Exercise {{number}} of {{total}}",
  set: "Set {{number}} of {{total}}",
  rep: "Rep {{number}} of {{total}}",
  phases: {
    ready: "Hold for",
    prepare: "Get ready",
    hold: "Hold",
    relax: "Relax",
    reps: "Repeat",
    rest: "Rest",
    switchSides: "Switch sides",
    finished: "Well done",
  },
  readyHint: "Tap “Start” when you’re ready",
  repsHint: "Then tap “Set done”",
  repCount: "× {{reps}}",
  start: "Start",
  finishSet: "Set done",
  pause: "Pause",
  paused: "Paused",
  resume: "Resume",
  back: "Go back one step",
  skip: "Skip this exercise",
  skipRest: "Skip the wait",
  minimize: "Minimize the player",
  mute: "Mute spoken cues",
  unmute: "Turn on spoken cues",
  itemEdited: "Your therapist has just updated your program.",
  noVoice: {
    title: "Spoken cues are off",
    message:
      "This phone has no English voice. You can add one in its speech settings.",
  },
  summary: {
    allDone: "All exercises done",
    roundDone: "That’s all for now",
    remaining_one: "{{count}} exercise is left for later today.",
    remaining_other: "{{count}} exercises are left for later today.",
    closed:
      "That day has ended and its feedback was already sent, so it can no longer be changed.",
    giveFeedback: "Give feedback",
    close: "Back to Today",
  },
  bar: {
    resume: "Resume {{name}}",
    stop: "Stop the exercises",
    stopped: "Stopped. Finished exercises stay checked.",
  },
};

export { player };
