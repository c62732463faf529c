import { assertNoMissingDiphone } from "../synthesis";

test("fails on a default diphone and names it", () => {
  expect(() => assertNoMissingDiphone("UniSyn: using default diphone #-# for w-d\n")).toThrow(
    "for w-d"
  );
});

test("accepts other stderr output", () => {
  expect(() => assertNoMissingDiphone("WARNING\nNo default voice found\n")).not.toThrow();
});
