import { createCourse } from "@/domain/course";
import { createStemIndex, getInflectionClass, parseTags, stripMacra } from "@/domain/latin";
import { createEmptyProgress } from "@/domain/progress";

import { createRandom, evaluateAnswer } from "..";
import { createFormItem } from "../items/formItems";
import { createItemContext } from "../items/itemContext";
import { createWordTextItem } from "../items/wordItems";

function createWord(pos, entry, de, en, fields = {}) {
  const principalParts = entry.split(", ");
  const [lemma] = principalParts;
  const lemmaPlain = stripMacra(lemma);
  const lexeme = { id: lemmaPlain, pos, principalParts, ...fields };
  return {
    chapterId: 1,
    lemma,
    lemmaPlain,
    meanings: { de: de.split(", "), en: en.split(", ") },
    acceptedMeanings: { de: [], en: [] },
    governedCases: [],
    wordClasses: [pos, getInflectionClass(lexeme)],
    ...lexeme,
  };
}

const masculine = { gender: "masculine" };
const feminine = { gender: "feminine" };

const words = [
  createWord("noun", "amīcus, amīcī", "Freund", "friend", masculine),
  createWord("noun", "amīca, amīcae", "Freundin", "(female) friend", feminine),
  createWord("noun", "rosa, rosae", "Rose", "rose", feminine),
  createWord("noun", "dea, deae", "Göttin", "goddess", feminine),
  createWord("noun", "epistula, epistulae", "Brief", "letter", {
    ...feminine,
    alternativeParts: [["epistola", "epistolae"]],
  }),
  createWord("noun", "servus, servī", "Sklave", "slave", masculine),
  createWord("noun", "rēx, rēgis", "König", "king", masculine),
  createWord("noun", "liber, librī", "Buch", "book", masculine),
  createWord("noun", "honor, honōris", "Ehre", "honour", {
    ...masculine,
    acceptedMeanings: { de: [], en: ["honor"] },
  }),
  createWord("adjective", "līber, lībera, līberum", "frei", "free", { id: "liber-free" }),
  createWord("adjective", "magnus, magna, magnum", "groß", "big"),
  createWord("verb", "amāre, amō, amāvī, amātum", "lieben", "love"),
  createWord("verb", "laudāre, laudō, laudāvī, laudātum", "loben", "praise"),
  createWord("verb", "necāre, necō, necāvī, necātum", "töten", "kill"),
  createWord("verb", "interficere, interficiō, interfēcī, interfectum", "töten", "kill"),
  createWord("verb", "numerāre, numerō, numerāvī, numerātum", "zählen", "count"),
  createWord("verb", "petere, petō, petīvī, petītum", "bitten (um), angreifen", "ask, attack"),
  createWord("verb", "agere, agō, ēgī, āctum", "handeln", "act"),
  createWord("verb", "regere, regō, rēxī, rēctum", "lenken", "rule"),
  createWord("verb", "cōgitāre, cōgitō, cōgitāvī, cōgitātum", "denken", "think"),
  createWord("verb", "venīre, veniō, vēnī, ventum", "kommen", "come", { flags: ["intransitive"] }),
  createWord("verb", "orīrī, orior, ortus sum", "entstehen", "arise"),
  createWord("verb", "pārēre, pāreō, pāruī", "gehorchen", "obey", { id: "parere-obey" }),
  createWord("verb", "parere, pariō, peperī, partum", "gebären", "give birth"),
  createWord("verb", "mīrārī, mīror, mīrātus sum", "sich wundern (über)", "wonder"),
  createWord("verb", "posse, possum, potuī", "können", "be able"),
  createWord("preposition", "ad", "zu", "to", { governedCases: ["accusative"] }),
  createWord("preposition", "ā, ab", "von", "from", { governedCases: ["ablative"] }),
  createWord("preposition", "cum", "mit", "with", { governedCases: ["ablative"] }),
  createWord("conjunction", "cum", "als", "when", { id: "cum-when" }),
  createWord("conjunction", "et", "und", "and"),
  createWord("conjunction", "atque, ac", "und, (im Vergleich) als", "and"),
  createWord("conjunction", "sed", "aber", "but"),
  createWord("conjunction", "aut", "oder", "or"),
];

/** One chapter without sets, in which every form is introduced. */
export const fixtureCourse = createCourse({
  index: { sections: [], chapters: [{ id: 1, sets: [], grammarUnitIds: [] }], formRules: [] },
  loadLexicon: () => ({ words, stemIndex: createStemIndex(words) }),
});

export function createFixtureContext({ language = "en", seed = 1 } = {}) {
  return createItemContext({
    course: fixtureCourse,
    progress: createEmptyProgress(language),
    random: createRandom(seed),
  });
}

export function createFixtureFormItem(wordId, tags, { mode = "production", seed, ...cell } = {}) {
  const context = createFixtureContext({ seed });
  return createFormItem(context, { chapterId: 1, wordId, tags: parseTags(tags), ...cell }, mode);
}

export function evaluateText(item, text) {
  return evaluateAnswer(fixtureCourse, item, { type: "text", text }, false);
}

function evaluateWord(type, wordId, text, language) {
  const context = createFixtureContext({ language });
  return evaluateText(createWordTextItem(context, fixtureCourse.getWord(wordId), type), text);
}

export function evaluateMeaning(wordId, text, language) {
  return evaluateWord("typeMeaning", wordId, text, language);
}

export function evaluateLatin(wordId, text, language) {
  return evaluateWord("typeLatin", wordId, text, language);
}

export function evaluateForm(wordId, tags, text) {
  return evaluateText(createFixtureFormItem(wordId, tags), text);
}
