export { GrammarScreen } from "./GrammarScreen";
