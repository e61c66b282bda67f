const clinic = {
  title: "Clinic",
  name: "Clinic name",
  nameHint: "You’ll be its admin and can invite colleagues.",
  code: "Clinic code",
  codeHint: "Ask the clinic’s admin for a code.",
  emptyTitle: "Work with your colleagues",
  emptyMessage:
    "A clinic shares exercises and templates. Your patients stay private to you.",
  join: "Join with a code",
  submitJoin: "Join clinic",
  create: "Create a clinic",
  submitCreate: "Create clinic",
  rename: "Rename clinic",
  therapists: "Therapists",
  therapistCount_one: "{{count}} therapist",
  therapistCount_other: "{{count}} therapists",
  privacyNote:
    "Nobody in the clinic, admins included, sees a colleague’s patients.",
  admin: "Admin",
  you: "You",
  promote: "Make admin",
  promoteHint: "Admins manage colleagues and share exercises.",
  demote: "Remove admin role",
  remove: {
    action: "Remove from clinic",
    title: "Remove {{name}}?",
    message:
      "They keep their patients and programs, and lose the clinic’s shared exercises and templates.",
  },
  invite: {
    action: "Invite a colleague",
    instructions:
      "Your colleague enters this code when setting up their profile, or in Settings under Clinic.",
    expiry: "Works once · expires {{date}}",
    shareText:
      "Join {{clinicName}} on Muruna. Sign up as a therapist and enter the clinic code {{code}}. It expires on {{date}}.",
  },
  exercises: {
    title: "Share your exercises",
    note: "Every therapist in the clinic can use a shared exercise.",
    create: "Create an exercise",
  },
  leave: {
    action: "Leave clinic",
    title: "Leave {{name}}?",
    message:
      "You keep your patients and programs. Sharing of exercises and templates stops both ways, and you’ll need a new code to come back.",
    lastMemberMessage:
      "You’re its only therapist, so the clinic will be deleted. You keep your patients and programs.",
  },
};

export { clinic };
