export { Card } from "./Card";
export { StatCards } from "./StatCards";
