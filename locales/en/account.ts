export const account = {
  title: "Account",
  email: "E-mail",
  password: "Password",
  passwordHint: "At least {{min}} characters",
  showPassword: "Show password",
  hidePassword: "Hide password",
  privacy: "Others see your nickname, rank, weekly XP and streak, never your e-mail address.",
  guest: {
    title: "Keep your progress safe",
    message:
      "So far it lives only on this device. With an account you can carry on anywhere, join a league and follow friends.",
  },
  expired: {
    title: "Please sign in again",
    message:
      "Your progress is safe on this device. I’ll send it to your account as soon as you’re back.",
  },
  signUp: {
    title: "Save progress",
    message: "I’ll guard every word and every bone for you, on any device.",
    submit: "Create account",
    link: "I need an account",
  },
  signIn: {
    title: "Sign in",
    message: "Salvē! Good to see you again. Sign in and I’ll fetch your progress.",
    submit: "Sign in",
    link: "I have an account",
  },
  reset: {
    title: "Reset password",
    link: "Forgot your password?",
    request: {
      message:
        "I forget where I bury my bones, too. Tell me your address and I’ll send you a code.",
      submit: "Send code",
    },
    confirm: {
      message: "If {{email}} has an account, a code is on its way. Check your spam folder too.",
      submit: "Set new password",
    },
    code: "Code",
    codeHint: "The {{length}} digits from the e-mail",
    newPassword: "New password",
    restart: "Ask for a new code",
  },
  conflict: {
    title: "Which progress?",
    message: "I found progress on this device and in your account. Which shall we keep?",
    lastActive: "Last active {{date}}",
    replace: "Replace",
    merge: { title: "Merge both", note: "Nothing is lost" },
    cloud: {
      title: "From the cloud",
      confirmTitle: "Replace this device’s progress?",
      confirmMessage: "The progress on this device ({{xp, number}} XP) will be deleted for good.",
    },
    device: {
      title: "From this device",
      confirmTitle: "Replace the cloud’s progress?",
      confirmMessage:
        "The progress in your account ({{xp, number}} XP) will be deleted for good, on your other devices too.",
    },
  },
  sync: {
    synced: "All saved",
    syncing: "Saving…",
    offline: "Offline",
    failed: "Sync paused",
    allSent: "Your progress is safe in your account.",
    unsent_one: "{{count}} change is waiting on this device.",
    unsent_other: "{{count, number}} changes are waiting on this device.",
    rejected_one: "The server refused {{count}} change. It stays on this device.",
    rejected_other: "The server refused {{count, number}} changes. They stay on this device.",
  },
  discoverable: {
    title: "Let others find me",
    off: "You are hidden from search and from friend lists. Your league still shows your nickname.",
  },
  signOut: {
    label: "Sign out",
    title: "Sign out?",
    message: "Your progress stays in your account and is removed from this device.",
    unsent_one:
      "{{count}} change hasn’t reached your account yet. If you sign out now, it is lost.",
    unsent_other:
      "{{count, number}} changes haven’t reached your account yet. If you sign out now, they are lost.",
  },
  delete: {
    label: "Delete account",
    title: "Delete your account?",
    message:
      "Your account, progress, league place and friends are deleted from the server and from this device. This can’t be undone.",
  },
  resource: { loading: "Loading", failed: "I couldn’t fetch that", fetchedAt: "As of {{time}}" },
  errors: {
    network:
      "I can’t reach the server. Check your connection and try again. You can keep learning on this device.",
    unavailable: "The server is having trouble. Please try again in a moment.",
    not_configured: "This version of Passus has no server. Your progress stays on this device.",
    rate_limited: "That was too many attempts. Please wait a while and try again.",
    invalid_email: "Enter an address like name@example.com.",
    invalid_password: "A password has {{min}} to {{max}} characters.",
    invalid_credentials: "The e-mail address or the password is wrong.",
    invalid_reset_code: "This code is wrong or has expired.",
    email_taken: "This address already has an account. Sign in instead.",
    unauthorized: "You are no longer signed in. Please sign in again.",
    other_account:
      "The progress on this device belongs to another account. Sign in with that one, or sign out under Profile › Account first.",
    user_not_found: "This learner can’t be followed any more.",
    follow_limit_reached: "Your friend list is full. Unfollow someone first.",
  },
};
