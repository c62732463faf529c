import { guidanceMessages } from "./mascot-messages/guidance";
import { resultMessages } from "./mascot-messages/results";
import { sessionMessages } from "./mascot-messages/session";

export const mascot = {
  skills: { vocab: "the words", form: "the forms", syntax: "the sentences", reading: "the texts" },
  messages: { ...guidanceMessages, ...sessionMessages, ...resultMessages },
};
