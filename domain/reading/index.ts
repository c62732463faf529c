export { finishReading } from "./finishReading";
export { getGloss } from "./getGloss";
