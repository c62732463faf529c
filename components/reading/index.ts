export { Reading } from "./Reading";
