export { PathScreen } from "./PathScreen";
