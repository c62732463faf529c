export { ExampleCard } from "./ExampleCard";
export { formatEntryDetails } from "./formatEntryDetails";
export { Headword } from "./Headword";
export { PlayButton } from "./PlayButton";
export { StrengthCard } from "./StrengthCard";
export { WordCard } from "./WordCard";
export { WordList } from "./WordList";
export { getGovernedCaseLabels } from "./getWordLabels";
