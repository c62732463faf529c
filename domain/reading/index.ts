export { finishReading } from "./finishReading";
export { createGlossaryEntry, getGloss } from "./getGloss";
