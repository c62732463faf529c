export { Mascot } from "./Mascot";
