export { ChipList } from "./ChipList";
