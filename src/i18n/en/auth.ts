const auth = {
  email: "Email",
  password: "Password",
  newPassword: "New password",
  passwordHint: "At least 8 characters.",
  emailedCode: "Code from the email",
  resendCode: "Send a new code",
  codeSent: "A new code is on its way.",
  welcome: {
    title: "Keep moving at home",
    message:
      "Exercise programs, daily feedback and messages between therapist and patient.",
    therapist: "I’m a therapist",
    patient: "I have an invite code",
    signInPrompt: "Already have an account?",
    accountDeleted: "Your account and its data have been deleted.",
  },
  signUp: {
    title: "Create your account",
    message:
      "For therapists and clinics. Patients join with an invite code instead.",
    submit: "Create account",
  },
  signIn: {
    title: "Welcome back",
    message: "Therapists and patients both sign in here.",
    identifier: "Email or sign-in ID",
    identifierHint:
      "A patient’s sign-in ID is the invite code they joined with. Their therapist can look it up.",
    forgotPassword: "Forgot your password?",
    submit: "Sign in",
    expired:
      "You were signed out because your session ended or your password changed. Anything unsent is kept until you sign in again.",
  },
  join: {
    title: "Join your therapist",
    message: "Enter the code your therapist gave you and choose a password.",
    code: "Invite code",
    codeHint: "Keep this code. It becomes your sign-in ID.",
    emailHint: "Lets you reset your password yourself.",
    submit: "Join",
  },
  reset: {
    title: "Reset your password",
    message: "We’ll email you a code for choosing a new one.",
    sendCode: "Send code",
    noEmailTitle: "Patient without a confirmed email?",
    noEmailMessage:
      "Ask your therapist for a new invite code. Your programs and history stay.",
    codeTitle: "Check your email",
    codeMessage:
      "If {{email}} has an account, a code is on its way. It works for 30 minutes.",
    submit: "Save and sign in",
  },
};

export { auth };
