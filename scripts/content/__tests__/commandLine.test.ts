import { parseChapterIds } from "../commandLine";

test("parses chapter ranges and lists", () => {
  expect(parseChapterIds("12,9-10")).toEqual([9, 10, 12]);
});

test.each(["0", "105", "12-9", "twelve", ""])("rejects the chapter argument %j", (text) => {
  expect(() => parseChapterIds(text)).toThrow("--chapter expects ids from 1 to 104");
});
