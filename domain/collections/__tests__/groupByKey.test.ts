import { groupByKey } from "..";

test("keeps the order of groups and of their items", () => {
  expect([...groupByKey(["via", "et", "rēx"], (word) => word.length)]).toEqual([
    [3, ["via", "rēx"]],
    [2, ["et"]],
  ]);
});
