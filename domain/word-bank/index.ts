export { createFormTables, type FormTable } from "./formTables";
export { createWordSearch, MAX_QUERY_LENGTH } from "./wordSearch";
