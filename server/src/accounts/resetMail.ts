import type { ResetRequest } from "./schemas.ts";

export function composeResetMail(
  language: ResetRequest["language"],
  code: string,
  lifetimeMinutes: number
): { subject: string; text: string } {
  const { subject, paragraphs } = {
    de: {
      subject: "Dein Code für Passus",
      paragraphs: [
        "Salvē!",
        "Gib diesen Code in Passus ein, um ein neues Passwort zu wählen:",
        code,
        `Er gilt ${lifetimeMinutes} Minuten lang. Gib ihn niemandem weiter.`,
        "Du hast keinen Code angefordert? Dann musst du nichts tun. Dein Passwort bleibt, wie es ist.",
      ],
    },
    en: {
      subject: "Your Passus code",
      paragraphs: [
        "Salvē!",
        "Enter this code in Passus to choose a new password:",
        code,
        `It works for ${lifetimeMinutes} minutes. Don't share it with anyone.`,
        "Didn't ask for a code? Then there is nothing to do. Your password stays as it is.",
      ],
    },
  }[language];
  return { subject, text: paragraphs.join("\n\n") };
}
