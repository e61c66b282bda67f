const reminders = {
  title: "Reminders",
  toggle: "Exercise reminders",
  toggleHint:
    "Only on days with exercises, and not once you’ve finished and sent your feedback.",
  times: "Times",
  time: "Reminder time",
  addTime: "Add a time",
  changeTime: "Change {{time}}",
  removeTime: "Remove {{time}}",
  privacy: "Reminders never name your program or your exercises.",
  next: "Next reminder",
  noneScheduled: "Reminders start when your program has exercises coming up.",
  off: {
    title: "Reminders are off",
    message: "Turn them on, then choose the times that suit your day.",
  },
  denied: {
    title: "Notifications are turned off",
    message:
      "Allow notifications for Muruna in your phone’s settings to get reminders.",
  },
  offer: {
    title: "Want a reminder?",
    message: "Pick a time, and we’ll remind you on exercise days.",
    accept: "Set a reminder",
  },
  notification: {
    title: "Time to move",
    body: "Open Muruna to see what’s planned for today.",
  },
};

export { reminders };
