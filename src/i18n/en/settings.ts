const settings = {
  title: "Settings",
  yourTherapist: "Therapist: {{name}}",
  practice: "Practice",
  noClinic: "Not in a clinic",
  templates: "Program templates",
  reviewThresholds: "Review thresholds",
  preferences: "Preferences",
  language: "Language",
  reminders: "Reminders",
  messageEmails: "Message emails",
  messageEmailsHint: "When a message stays unread for 30 minutes",
  messageEmailsUnavailable: "Needs a confirmed email address",
  account: "Account",
  signInId: "Sign-in ID",
  copySignInId: "Copy sign-in ID",
  noEmail: "Not added",
  yourData: "Your data",
  version: "Muruna {{version}}",
};

export { settings };
