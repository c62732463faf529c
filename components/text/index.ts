export { MarkedText } from "./MarkedText";
export { RichText } from "./RichText";
export { Span } from "./Span";
export { Text } from "./Text";
