import type { i18n, TFunction } from "i18next";

import type { Diagnosis, DiffSegment, PhraseAnalysis, SplitForm } from "@/domain/exercises";
import type { InflectionClass, Tag } from "@/domain/latin";
import { formatTags } from "@/locales/formatTags";

/** A form with more tags than this, such as a finite verb, is described by its differing tags only. */
const MAX_FULL_TAG_COUNT = 3;

/** Returns text for `RichText`. */
export function formatDiagnosis(diagnosis: Diagnosis, translator: i18n): string {
  const { t } = translator;

  switch (diagnosis.kind) {
    case "otherForm": {
      const { given, givenTags, expectedTags } = diagnosis;
      const sentence = t("exercise.diagnoses.otherForm", {
        given,
        givenTags: formatContrastingTags(givenTags, expectedTags, translator),
        expectedTags: formatContrastingTags(expectedTags, givenTags, translator),
      });
      return appendEnding(sentence, diagnosis.expected, t);
    }
    case "foreignEnding": {
      const givenClass = formatClass(diagnosis.givenClass, t);
      const expectedClass = formatClass(diagnosis.expectedClass, t);
      const ending = diagnosis.givenEnding;
      const sentence =
        givenClass && expectedClass && givenClass !== expectedClass
          ? t("exercise.diagnoses.foreignEnding", { ending, givenClass, expectedClass })
          : t("exercise.diagnoses.unfittingEnding", { ending });
      return appendEnding(sentence, diagnosis.expected, t);
    }
    case "wrongStem":
      return t("exercise.diagnoses.wrongStem", {
        givenStem: diagnosis.givenStem,
        stem: diagnosis.expected.stem,
      });
    case "differentWord":
      return t("exercise.diagnoses.differentWord", {
        lemma: diagnosis.word.lemma,
        meanings: diagnosis.word.meanings.join(", "),
      });
    case "wrongElement":
      return formatPhraseAnalysis(diagnosis.phrase, translator);
    case "wrongTile":
      return t(
        diagnosis.expected ? "exercise.diagnoses.replaceTile" : "exercise.diagnoses.wrongTile",
        diagnosis
      );
    case "missingTiles":
      return t("exercise.diagnoses.missingTiles", { texts: diagnosis.texts.join(", ") });
    case "wordOrder":
      return t(`exercise.diagnoses.wordOrder.${diagnosis.rule}`);
    case "unrecognized":
      return t("exercise.diagnoses.unrecognized", {
        given: formatDiff(diagnosis.given),
        expected: formatDiff(diagnosis.expected),
      });
  }
}

function formatContrastingTags(
  tags: readonly Tag[],
  otherTags: readonly Tag[],
  translator: i18n
): string {
  const differingTags = tags.filter((tag) => !otherTags.includes(tag));
  return formatTags(
    tags.length > MAX_FULL_TAG_COUNT && differingTags.length > 0 ? differingTags : tags,
    translator
  );
}

function appendEnding(sentence: string, { stem, ending }: SplitForm, t: TFunction): string {
  return stem && ending
    ? `${sentence} ${t("exercise.diagnoses.expectedEnding", { ending })}`
    : sentence;
}

/** Returns undefined for a class that is no declension or conjugation of the school grammar. */
function formatClass(inflectionClass: InflectionClass, t: TFunction): string | undefined {
  const declension = ([1, 2, 3, 4, 5] as const).find((number) =>
    inflectionClass.startsWith(`noun-${number}`)
  );
  const conjugation = ([1, 2, 3, 4] as const).find((number) =>
    inflectionClass.startsWith(`verb-${number}`)
  );
  return declension
    ? t(`grammar.declensions.class${declension}`)
    : conjugation && t(`grammar.conjugations.class${conjugation}`);
}

function formatPhraseAnalysis(
  { text, element, clauseKind, head, tags }: PhraseAnalysis,
  translator: i18n
): string {
  const { t } = translator;
  const role = t("exercise.diagnoses.element", {
    text,
    element: t(`grammar.elements.${element}`),
    clause: t(clauseKind === "main" ? "exercise.inSentence" : `exercise.inClause.${clauseKind}`),
  });
  if (tags.length === 0) {
    return role;
  }
  const values = {
    word: head.stem + head.ending,
    ending: head.ending,
    tags: formatTags(tags, translator),
  };
  return `${role} ${t(head.stem && head.ending ? "exercise.diagnoses.decidingEnding" : "exercise.diagnoses.decidingForm", values)}`;
}

function formatDiff(segments: readonly DiffSegment[]): string {
  return segments
    .map(({ text, isDifferent }) => {
      // A typed asterisk becomes U+2217, so that it is not read as an emphasis marker.
      const plainText = text.replaceAll("*", "∗");
      return isDifferent ? `**${plainText}**` : plainText;
    })
    .join("");
}
