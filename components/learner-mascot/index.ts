export { LearnerMascot } from "./LearnerMascot";
export { MascotRow } from "./MascotRow";
