export { GroupedList } from "./GroupedList";
export { ListRow } from "./ListRow";
export { RowBadge } from "./RowBadge";
export { RowIcon } from "./RowIcon";
export { SwitchRow } from "./SwitchRow";
