export { ChoiceList } from "./ChoiceList";
export { Tile, type TileState } from "./Tile";
export { TileGroup } from "./TileGroup";
