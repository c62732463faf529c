import { guidanceMessages } from "./mascot-messages/guidance";
import { resultMessages } from "./mascot-messages/results";
import { sessionMessages } from "./mascot-messages/session";

export const mascot = {
  skills: { vocab: "die Vokabeln", form: "die Formen", syntax: "die Sätze", reading: "die Texte" },
  messages: { ...guidanceMessages, ...sessionMessages, ...resultMessages },
};
