export { analyzeForm, analyzeLexemeForm } from "./analysis";
export {
  getConjugation,
  getDeclension,
  getDisplayTags,
  getInflectionClass,
  hasUnpredictableParts,
  isDeponent,
  isSemiDeponent,
} from "./classification";
export { formatDictionaryEntry, GENDER_ABBREVIATIONS } from "./dictionary";
export { findForm, findForms, inflectLexeme } from "./inflection";
export { analyzeMalformation } from "./malformation";
export { foldSpelling, matchesForm, matchesSpelling, normalizeLatin, stripMacra } from "./spelling";
export { createStemIndex, findLexemeIds } from "./stemIndex";
export { DERIVATION_TAGS, getTagKey, hasAnyTag, hasTags, parseTags } from "./tags";
export * from "./types";
