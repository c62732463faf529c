/** `sf` is an SF Symbol for iOS and `md` a Material Symbol for Android. */
export const TABS = [
  { name: "index", sf: { default: "map", selected: "map.fill" }, md: "map" },
  { name: "review", sf: "arrow.clockwise", md: "refresh" },
  { name: "words", sf: { default: "book", selected: "book.fill" }, md: "menu_book" },
  { name: "league", sf: { default: "trophy", selected: "trophy.fill" }, md: "trophy" },
  { name: "profile", sf: { default: "person", selected: "person.fill" }, md: "person" },
] as const;
