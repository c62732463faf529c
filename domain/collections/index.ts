export { groupByKey } from "./groupByKey";
export { memoize, memoizeById } from "./memoize";
