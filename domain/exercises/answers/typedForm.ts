import { matchesSpelling } from "@/domain/latin";

import type { FormPrompt } from "../types";
import { splitLatinTerms } from "./dictionaryEntry";

function listPromptTerms({ task }: FormPrompt): string[] {
  if (task.kind === "agreement") {
    return splitLatinTerms(task.nounForm);
  }
  return task.kind === "principalPart" ? splitLatinTerms(task.parts.join(" ")) : [];
}

/** Drops what the learner repeated from the prompt: the noun to agree with, or the other parts. */
export function extractTypedForm(prompt: FormPrompt, input: string): string {
  const terms = splitLatinTerms(input);
  const promptTerms = listPromptTerms(prompt);
  const formTermCount = terms.length - promptTerms.length;
  if (formTermCount <= 0) {
    return terms.join(" ");
  }
  const promptStart = [0, formTermCount].find((start) =>
    promptTerms.every((term, index) => matchesSpelling(terms[start + index], term))
  );
  if (promptStart !== undefined) {
    terms.splice(promptStart, promptTerms.length);
  }
  return terms.join(" ");
}
