import { I18N_BY_LANGUAGE } from "..";
import { formatTags } from "../formatTags";

test.each([
  [["future", "indicative", "third", "plural"], "3. Person Plural Indikativ Futur I"],
  [["future", "participle", "active"], "Partizip Futur Aktiv"],
  [["ablative", "dative", "plural"], "Dativ oder Ablativ Plural"],
])("words %j as %j in German", (tags, expected) => {
  expect(formatTags(tags, I18N_BY_LANGUAGE.de)).toBe(expected);
});
