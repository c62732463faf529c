import type { i18n, TFunction } from "i18next";

import type { Diagnosis, DiffSegment, PhraseAnalysis, SplitForm } from "@/domain/exercises";
import { DEGREES, type InflectionClass, type Tag } from "@/domain/latin";
import { formatTags } from "@/locales/formatTags";

/** If either of two forms has more tags than this, only their differing tags are named. */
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
    case "wrongConstruction":
      return t(`exercise.diagnoses.construction.${diagnosis.clauseKind}`, diagnosis);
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
  const isShortened = Math.max(tags.length, otherTags.length) > MAX_FULL_TAG_COUNT;
  const differingTags = tags.filter((tag) => !otherTags.includes(tag));
  // The positive degree has no tag.
  const degreeLabels =
    hasDegree(otherTags) && !hasDegree(tags) ? [translator.t("grammar.positive")] : [];
  const hasContrast = differingTags.length + degreeLabels.length > 0;
  const label = formatTags(isShortened && hasContrast ? differingTags : tags, translator);
  return [...degreeLabels, label].join(" ").trim();
}

function hasDegree(tags: readonly Tag[]): boolean {
  return DEGREES.some((degree) => tags.includes(degree));
}

/** False for a form that is learnt whole, and for a compound form such as vict-us es. */
function hasSimpleEnding({ stem, ending }: SplitForm): boolean {
  return stem !== "" && ending !== "" && !ending.includes(" ");
}

function appendEnding(sentence: string, form: SplitForm, t: TFunction): string {
  return hasSimpleEnding(form)
    ? `${sentence} ${t("exercise.diagnoses.expectedEnding", form)}`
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
  const reason = t(
    hasSimpleEnding(head) ? "exercise.diagnoses.decidingEnding" : "exercise.diagnoses.decidingForm",
    values
  );
  // The role of a dative would only repeat its case.
  return element === "dativeObject" ? reason : `${role} ${reason}`;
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
