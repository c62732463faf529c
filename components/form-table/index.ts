export { FormTables } from "./FormTables";
