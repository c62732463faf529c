export { GroupedList } from "./GroupedList";
export { ListRow } from "./ListRow";
