export { analyzeForm, analyzeLexemeForm } from "./analysis";
export {
  getConjugation,
  getDeclension,
  getDisplayTags,
  getInflectionClass,
  hasUnpredictableParts,
  isDeponent,
  isPluralOnly,
  isSemiDeponent,
} from "./classification";
export { formatDictionaryEntry } from "./dictionary";
export { findForm, findForms, inflectLexeme } from "./inflection";
export { analyzeMalformation } from "./malformation";
export { foldSpelling, matchesForm, matchesSpelling, normalizeLatin, stripMacra } from "./spelling";
export { createStemIndex, findLexemeIds } from "./stemIndex";
export { getTagKey, hasTags, parseTags } from "./tags";
export * from "./types";
