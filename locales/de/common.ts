export const common = {
  back: "Zurück",
  cancel: "Abbrechen",
  close: "Schließen",
  continue: "Weiter",
  retry: "Noch einmal",
  save: "Speichern",
  progress: "Fortschritt",
  xp: "{{xp, number}} XP",
  percent: "{{pct}}\u00A0%",
  chapter: "Kapitel {{chapterId}}",
  tabs: { index: "Weg", review: "Training", words: "Wörter", league: "Liga", profile: "Profil" },
  ranks: {
    discipulus: "Discipulus",
    tiro: "Tīrō",
    miles: "Mīles",
    centurio: "Centuriō",
    magister: "Magister",
  },
  loadError: {
    title: "Ich kann deinen Fortschritt nicht öffnen",
    unavailable:
      "Der Speicher deines Handys antwortet nicht. Es wurde nichts verändert – versuchen wir es noch einmal.",
    corrupt:
      "Ein Teil der gespeicherten Daten ist nicht lesbar. Es wurde nichts verändert oder gelöscht.",
    newerFormat:
      "Er stammt aus einer neueren Version von Passus. Aktualisiere die App, dann ist alles wieder da.",
  },
  saveError: "Noch nicht gespeichert. Ist der Speicher voll? Lass Passus geöffnet.",
  crash: {
    title: "Ēheu! Ich bin gestolpert.",
    message: "Hier ist etwas schiefgegangen. Dein gespeicherter Fortschritt ist sicher.",
  },
  unavailable: {
    title: "Hier geht es nicht weiter",
    message: "Diese Seite gibt es nicht, oder wir sind noch nicht so weit.",
  },
};
