export { Flash } from "./Flash";
