const account = {
  profile: {
    setupTitle: "Set up your profile",
    setupMessage:
      "Patients see these details in the app and on printed programs.",
    editTitle: "Edit profile",
    name: "Full name",
    patientNameHint: "This doesn’t change the name in your clinic’s record.",
    profession: "Profession",
    professionPlaceholder: "For example, Physiotherapist",
    providerId: "Provider ID",
    providerIdHint: "Look it up to fill in your name and specialty.",
    providerIdMissing: "Enter an ID to look up.",
    lookUp: "Look up",
    providerFound:
      "Found {{name}}, {{specialty}}. Check that your details are right.",
    providerNotFound:
      "No provider has this ID. You can still save it unverified.",
    verified: "Verified provider",
    newClinic: "New clinic",
    joinClinic: "Join a clinic",
    saved: "Profile saved",
  },
  email: {
    addTitle: "Add email",
    changeTitle: "Change email",
    current: "Current email",
    new: "New email",
    hint: "We’ll send a code to confirm it.",
    saved: "Email saved. Confirm it with the code we sent.",
    confirmTitle: "Confirm your email",
    confirmMessage: "We sent a code to {{email}}.",
    enterCode: "Enter code",
    confirm: "Confirm",
    confirmed: "Email confirmed",
  },
  password: {
    title: "Change password",
    current: "Current password",
    otherDevices: "Your other devices will be signed out.",
    saved: "Password changed",
  },
  export: {
    title: "Export my data",
    hint: "A copy of everything, as a JSON file",
  },
  deletion: {
    title: "Delete account",
    warning: "This can’t be undone",
    patientMessage:
      "Your account, programs, feedback and messages will be deleted for good. Your therapist will no longer see them either.",
    therapistMessage:
      "Your account, templates and custom exercises will be deleted for good. An exercise in a colleague’s program stays there, without your name.",
    patients_one:
      "Your {{count}} patient is deleted too, with their account, programs, feedback and messages.",
    patients_other:
      "All {{count}} of your patients are deleted too, with their accounts, programs, feedback and messages.",
    exportFirst: "Keep a copy first",
    passwordHint: "Enter your password to confirm that it’s you.",
    submit: "Delete my account",
    confirmTitle: "Delete your account?",
    confirmMessage: "All of your data will be deleted for good.",
    confirm: "Delete permanently",
  },
  signOut: {
    action: "Sign out",
    title: "Sign out?",
    message:
      "Your data will be removed from this phone. It stays in your account.",
    signInId: "To sign in again, use your sign-in ID:\n{{signInId}}",
    unsent_one:
      "{{count}} message or feedback entry hasn’t been sent and will be lost.",
    unsent_other:
      "{{count}} messages or feedback entries haven’t been sent and will be lost.",
    drafts: "Drafts that are only on this phone will be lost.",
  },
  accessEnded: {
    title: "Access ended",
    message:
      "Your therapist has ended your access. If you didn’t expect this, contact your clinic.",
    checkAgain: "Check again",
    unchanged: "Your access hasn’t been restored.",
  },
};

export { account };
