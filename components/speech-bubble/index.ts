export { MessageText } from "./MessageText";
export { SpeechBubble } from "./SpeechBubble";
