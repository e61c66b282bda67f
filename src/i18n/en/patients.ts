const patients = {
  search: "Search patients",
  invitePatient: "Invite patient",
  noProgram: "No active program",
  programEnded: "Program ended {{date}}",
  adherenceLabel: "7-day adherence: {{percent}}",
  groups: {
    all: "All",
    toReview: "To review",
    invited: "Invited",
    archived: "Archived",
    others: "Everyone else",
  },
  statuses: { invited: "Invited", archived: "Archived" },
  flags: {
    painToday: "Pain {{pain}} today",
    painYesterday: "Pain {{pain}} yesterday",
    painOnDate: "Pain {{pain}} on {{date}}",
    missedDays_one: "No feedback for {{count}} day",
    missedDays_other: "No feedback for {{count}} days",
    endsToday: "Program ends today",
    endsTomorrow: "Program ends tomorrow",
    endsOnDate: "Program ends {{date}}",
    unread_one: "{{count}} unread",
    unread_other: "{{count}} unread",
  },
  empty: {
    all: {
      title: "No patients yet – invite your first patient.",
      message:
        "They join with a code, and you can build their program right away.",
    },
    toReview: {
      title: "Nothing to review",
      message:
        "High pain, missing feedback, ending programs and unread messages appear here.",
    },
    invited: {
      title: "No open invites",
      message: "Patients appear here until they join.",
    },
    archived: {
      title: "No archived patients",
      message:
        "Archiving ends a patient’s access and keeps their history here.",
    },
    search: {
      title: "No matching patients",
      message: "Check the spelling, or try part of the name.",
      searchAll: "Search all patients",
      searchArchived: "Search archived patients",
    },
  },
  tabs: {
    profile: "Profile",
    programs: "Programs",
    progress: "Progress",
    messages: "Messages",
  },
  deleted: {
    title: "This patient’s record no longer exists",
    message: "It was removed when they deleted their account.",
  },
  form: {
    name: "Full name",
    dob: "Date of birth",
    dobRequired: "Choose the date of birth.",
    email: "Email",
    emailHint:
      "Invite codes are emailed here. Changing the address replaces an unused code.",
    phone: "Phone",
    phoneInvalid: "Enter a phone number with 6 to 15 digits.",
    language: "Language",
    create: "Create invite",
  },
  invite: {
    join: {
      title: "Invite patient",
      greeting:
        "Hello {{name}}, {{therapistName}} invited you to Muruna, where you’ll find your home exercises.",
      instructions: "Your patient can scan this or type the code.",
      accepted: "Your patient has joined",
    },
    recovery: {
      title: "Recover access",
      greeting:
        "Hello {{name}}, {{therapistName}} sent you a new code so that you can set a new password.",
      instructions:
        "With this code, your patient sets a new password and keeps their history.",
      accepted: "Your patient is signed in again",
    },
    textInstructions: "Open Muruna, tap “I have an invite code” and enter:",
    textExpiry:
      "It works once and expires on {{date}}. You can also open this link on your phone:",
    born: "Born {{date}}",
    added: "Added",
    code: "Invite code",
    qrCode: "QR code of the invite",
    expiry: "Works once · expires {{date}}",
    show: "Show the invite",
    share: "Share invite",
    copied: "Code copied",
    resend: "Resend",
    resent: "Invite emailed to {{email}}",
    revoke: "Revoke",
    revokeTitle: "Revoke this code?",
    revokeMessage:
      "It stops working at once. You can create a new one at any time.",
    reissue: "Create a new code",
    acceptedMessage: "They see their program as soon as you assign it.",
    expired: "This code has expired",
    revoked: "This code was revoked",
    invalidMessage: "A new code works for 14 days.",
    buildProgram: "Build their program",
  },
  profile: {
    edit: "Edit details",
    age: "Age {{age}}",
    access: "App access",
    signInId: "Sign-in ID",
    joined: "Joined",
    noCode: "No valid code",
    recover: "Recover access",
    recoverHint: "For a forgotten password or a lost phone",
    recoverTitle: "Create a new code for {{name}}?",
    recoverMessage:
      "When they use it, they set a new password, get a new sign-in ID and are signed out on other phones. Their history stays.",
    archive: "Archive patient",
    archiveTitle: "Archive {{name}}?",
    archiveMessage:
      "Their access ends and their active program is archived. You keep their history and can restore them later.",
    archiveConfirm: "Archive",
    archived: "Patient archived",
    archivedOn:
      "Archived on {{date}}. They can’t use the app, and their history stays here.",
    restore: "Restore patient",
    restored: "Patient restored",
  },
  review: {
    introduction:
      "A patient appears under “To review” when they reach one of these values.",
    painThreshold: {
      label: "Pain at or above",
      hint: "From 1 to 10. The flag clears when you open that feedback.",
    },
    missedDaysThreshold: {
      label: "Days without feedback",
      hint: "Scheduled days in a row. Rest days don’t count.",
    },
    increase: "Increase: {{label}}",
    decrease: "Decrease: {{label}}",
    otherReasons:
      "Unread messages and a program that ends within 3 days are always listed.",
  },
};

export { patients };
