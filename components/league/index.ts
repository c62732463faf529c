export { League } from "./League";
