import { formatUtterance } from "../festivalScript";
import { parseRespelling } from "../respelling";
import { createUtterance } from "../utterance";

test("writes pitch targets in seconds from the start of their segment", () => {
  expect(formatUtterance(createUtterance(parseRespelling("et")))).toBe(
    "(Utterance Segments ((# 0.25 (0 112)) (e 0.11 (0 112) (0.055 125) (0.109 83)) (t 0.11) (# 0.25 (0.249 83))))"
  );
});

test.each([
  ["w-d", "awd", "aud"],
  ["w-N", "awnc", "auNk"],
  ["p-N", "apnc", "apnk"],
  ["b-N", "abnc", "abnk"],
])("substitutes the missing diphone %s", (_diphone, respelling, expected) => {
  const script = formatUtterance(createUtterance(parseRespelling(respelling)));

  expect(script.match(/(?<=\()[a-zN](?= )/g).join("")).toBe(expected);
});
