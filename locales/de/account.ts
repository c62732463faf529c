export const account = {
  title: "Konto",
  email: "E-Mail",
  password: "Passwort",
  passwordHint: "Mindestens {{min}} Zeichen",
  showPassword: "Passwort anzeigen",
  hidePassword: "Passwort verbergen",
  privacy: "Andere sehen Spitzname, Rang, Wochen-XP und Serie, aber nie deine E-Mail-Adresse.",
  guest: {
    title: "Sichere deinen Fortschritt",
    message:
      "Bisher liegt er nur auf diesem Gerät. Mit einem Konto lernst du überall weiter, spielst in der Liga mit und folgst Freunden.",
  },
  expired: {
    title: "Bitte melde dich neu an",
    message:
      "Dein Fortschritt ist auf diesem Gerät sicher. Sobald du wieder da bist, bringe ich ihn in dein Konto.",
  },
  signUp: {
    title: "Fortschritt sichern",
    message: "Ich bewache jedes Wort und jeden Knochen für dich, auf jedem Gerät.",
    submit: "Konto erstellen",
    link: "Ich brauche ein Konto",
  },
  signIn: {
    title: "Anmelden",
    message:
      "Salvē! Schön, dass du wieder da bist. Melde dich an, dann hole ich deinen Fortschritt.",
    submit: "Anmelden",
    link: "Ich habe ein Konto",
  },
  reset: {
    title: "Passwort zurücksetzen",
    link: "Passwort vergessen?",
    request: {
      message:
        "Ich vergesse auch, wo meine Knochen liegen. Nenn mir deine Adresse, dann schicke ich dir einen Code.",
      submit: "Code senden",
    },
    confirm: {
      message:
        "Wenn es zu {{email}} ein Konto gibt, ist ein Code unterwegs. Schau auch im Spam-Ordner nach.",
      submit: "Passwort speichern",
    },
    code: "Code",
    codeHint: "Die {{length}} Ziffern aus der E-Mail",
    newPassword: "Neues Passwort",
    restart: "Neuen Code anfordern",
  },
  conflict: {
    title: "Welcher Fortschritt?",
    message:
      "Ich habe Fortschritt auf diesem Gerät und in deinem Konto gefunden. Welchen behalten wir?",
    lastActive: "Zuletzt am {{date}}",
    replace: "Ersetzen",
    merge: { title: "Beide vereinen", note: "Nichts geht verloren" },
    cloud: {
      title: "Aus der Cloud",
      confirmTitle: "Fortschritt auf diesem Gerät ersetzen?",
      confirmMessage:
        "Der Fortschritt auf diesem Gerät ({{xp, number}} XP) wird endgültig gelöscht.",
    },
    device: {
      title: "Von diesem Gerät",
      confirmTitle: "Fortschritt in der Cloud ersetzen?",
      confirmMessage:
        "Der Fortschritt in deinem Konto ({{xp, number}} XP) wird endgültig gelöscht, auch auf deinen anderen Geräten.",
    },
  },
  sync: {
    synced: "Alles gesichert",
    syncing: "Ich sichere …",
    offline: "Offline",
    failed: "Abgleich pausiert",
    allSent: "Dein Fortschritt liegt sicher in deinem Konto.",
    unsent_one: "{{count}} Änderung wartet auf diesem Gerät.",
    unsent_other: "{{count, number}} Änderungen warten auf diesem Gerät.",
    rejected_one: "Der Server hat {{count}} Änderung abgelehnt. Sie bleibt auf diesem Gerät.",
    rejected_other:
      "Der Server hat {{count, number}} Änderungen abgelehnt. Sie bleiben auf diesem Gerät.",
  },
  discoverable: {
    title: "Andere dürfen mich finden",
    off: "Du erscheinst weder in der Suche noch in Freundeslisten. Deine Liga zeigt deinen Spitznamen weiterhin.",
  },
  signOut: {
    label: "Abmelden",
    title: "Abmelden?",
    message: "Dein Fortschritt bleibt in deinem Konto und wird von diesem Gerät entfernt.",
    unsent_one:
      "{{count}} Änderung ist noch nicht in deinem Konto. Wenn du dich jetzt abmeldest, geht sie verloren.",
    unsent_other:
      "{{count, number}} Änderungen sind noch nicht in deinem Konto. Wenn du dich jetzt abmeldest, gehen sie verloren.",
  },
  delete: {
    label: "Konto löschen",
    title: "Konto wirklich löschen?",
    message:
      "Konto, Fortschritt, Ligaplatz und Freundesliste werden vom Server und von diesem Gerät gelöscht. Das lässt sich nicht rückgängig machen.",
  },
  resource: {
    loading: "Wird geladen",
    failed: "Das konnte ich nicht holen",
    fetchedAt: "Stand: {{time}}",
  },
  errors: {
    network:
      "Ich erreiche den Server nicht. Prüfe deine Verbindung und versuch es noch einmal. Auf diesem Gerät kannst du weiterlernen.",
    unavailable: "Der Server hat gerade Probleme. Bitte versuch es gleich noch einmal.",
    not_configured:
      "Diese Version von Passus hat keinen Server. Dein Fortschritt bleibt auf diesem Gerät.",
    rate_limited:
      "Das waren zu viele Versuche. Bitte warte eine Weile und versuch es dann noch einmal.",
    invalid_email: "Gib eine Adresse wie name@example.com ein.",
    invalid_password: "Ein Passwort hat {{min}} bis {{max}} Zeichen.",
    invalid_credentials: "E-Mail-Adresse oder Passwort stimmt nicht.",
    invalid_reset_code: "Dieser Code ist falsch oder abgelaufen.",
    email_taken: "Zu dieser Adresse gibt es schon ein Konto. Melde dich damit an.",
    unauthorized: "Du bist nicht mehr angemeldet. Bitte melde dich neu an.",
    other_account:
      "Der Fortschritt auf diesem Gerät gehört zu einem anderen Konto. Melde dich damit an oder zuerst unter Profil › Konto ab.",
    user_not_found: "Dieser Person kannst du nicht mehr folgen.",
    follow_limit_reached: "Deine Freundesliste ist voll. Entferne zuerst jemanden.",
  },
};
