export { BossEmblem } from "./BossEmblem";
export { Landmark } from "./Landmark";
export { Landscape } from "./Landscape";
export { Scenery, type SceneryName } from "./Scenery";
