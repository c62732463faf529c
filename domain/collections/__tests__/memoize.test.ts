import { memoize, memoizeById } from "..";

test("memoize computes once for each object identity", () => {
  const computeValue = jest.fn(() => []);
  const key = {};

  [key, key, {}].forEach(memoize(computeValue));

  expect(computeValue).toHaveBeenCalledTimes(2);
});

test("memoizeById computes once for each id", () => {
  const computeValue = jest.fn(() => []);

  [1, 1, 2].forEach(memoizeById(computeValue));

  expect(computeValue.mock.calls).toEqual([[1], [2]]);
});
