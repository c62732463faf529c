export { GroupedList } from "./GroupedList";
export { ListRow } from "./ListRow";
export { RowBadge } from "./RowBadge";
export { SwitchRow } from "./SwitchRow";
