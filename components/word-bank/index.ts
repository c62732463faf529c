export { WordBank } from "./WordBank";
export { WordDetail } from "./WordDetail";
