import { expandDrill } from "../chapter/drills";
import { pickFormItems } from "../chapter/formItems";
import { createSets, headerSchema } from "../chapter/header";
import { createScope, openFile } from "./fixtures";

function getDrillForms(drill: string, chapterId: number) {
  return expandDrill(drill, createScope(chapterId)).map(({ form }) => form);
}

function pickFirstSet(drills: string, chapterId: number) {
  const scope = createScope(chapterId);
  const { directory, getErrors } = openFile(
    `title: Rosa\ntopic: Thema | Topic\ncomplete: true\ndrills: ${drills}`
  );
  const sets = createSets(chapterId, false, scope.courseDictionary.words).slice(0, 1);
  return {
    items: pickFormItems(directory.readYaml("chapter.yaml", headerSchema)!, sets, scope),
    errors: getErrors(),
  };
}

test("selects only introduced forms", () => {
  expect(getDrillForms("amare", 1)).toEqual(["amat", "amant"]);
});

test("skips a form that differs from the lemma only by a macron", () => {
  expect(getDrillForms("rosa abl", 6)).toEqual(["rosīs"]);
});

test("defaults to the indicative active", () => {
  expect(getDrillForms("amare pres 1 sg", 104)).toEqual(["amō"]);
});

test("leaves the gender of a finite compound form open", () => {
  expect(expandDrill("amare perf pass 3 sg", createScope(43))).toEqual([
    {
      wordId: "amare",
      tags: ["perfect", "indicative", "passive", "third", "singular"],
      form: "amātus est",
    },
  ]);
});

test("pairs an adjective only with noun forms that decide its ending", () => {
  const cells = expandDrill("bonus+nauta sg", createScope(10));

  expect(cells.map(({ form, agreesWith }) => `${agreesWith?.form} ${form}`)).toEqual([
    "nautam bonum",
    "nautā bonō",
  ]);
});

test("rejects an unknown term", () => {
  expect(() => getDrillForms("nouns acc", 2)).toThrow('"nouns" is not a tag, a class or a word id');
});

test("rejects a drill of forms that are not introduced", () => {
  expect(() => getDrillForms("verb impf", 26)).toThrow(
    'drill "verb impf" selects no introduced form other than a lemma'
  );
});

test("takes the drills in turn", () => {
  expect(pickFirstSet("[noun gen, noun dat]", 9).items.map(({ tags }) => tags[0])).toEqual([
    "genitive",
    "dative",
    "genitive",
    "dative",
  ]);
});

test("spreads the items over the cells of a drill", () => {
  expect(new Set(pickFirstSet("[noun]", 9).items.map(({ tags }) => tags.join())).size).toBe(4);
});

test("prefers the words of the set", () => {
  expect(pickFirstSet("[rosa/populus/homo]", 15).items[0].wordId).toBe("rosa");
});

test("reports drills that select too few forms", () => {
  expect(pickFirstSet("[rosa acc]", 2).errors).toEqual([
    "chapter.yaml:4: the drills select 2 forms, but the sets need 4",
  ]);
});

test("selects the second person singular of the present passive", () => {
  expect(getDrillForms("amare pres pass 2 sg", 41)).toEqual(["amāris"]);
});

test("skips an agreement cell that would accept aliquid for aliquod", () => {
  expect(getDrillForms("aliquis+donum sg", 78)).toEqual(["alicuius"]);
});
