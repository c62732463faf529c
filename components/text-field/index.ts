export { SearchField } from "./SearchField";
export { TextField } from "./TextField";
