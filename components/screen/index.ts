export { BackHeader } from "./BackHeader";
export { Screen } from "./Screen";
export { SessionHeader } from "./SessionHeader";
export { renderScrollView } from "./renderScrollView";
