import { findViolatedOrderRule } from "../answers/tileOrder";
import { findTileError } from "../answers/tiles";

const createPhrase = (text, element = "adverbial", position = "free") => ({
  type: "phrase",
  text,
  element,
  position,
});
const createClause = (kind, ...children) => ({
  type: "clause",
  kind,
  children: children.map((child) => (typeof child === "string" ? createPhrase(child) : child)),
});
const createConjunction = (text) => createPhrase(text, "conjunction", "leading");

describe("tile selection", () => {
  const item = {
    clauses: [createClause("main", "puella", "rosam", "amat")],
    tiles: ["puella", "rosam", "amat", "rosa", "puellam", "puellā"].map((text) => ({
      id: text,
      text,
    })),
  };

  test.each([
    ["rosam puella amat", undefined],
    ["rosa puellam amat", { kind: "wrongTile", text: "rosa", expected: "rosam" }],
    ["puellā rosam amat", { kind: "wrongTile", text: "puellā", expected: "puella" }],
    ["puella rosam amat rosa", { kind: "wrongTile", text: "rosa", expected: null }],
    ["puella amat", { kind: "missingTiles", texts: ["rosam"] }],
  ])("%s", (order, expected) => {
    expect(findTileError(item, order.split(" "))).toEqual(expected);
  });

  test("no replacement is named when two missing tiles are similar", () => {
    const clauses = [createClause("main", "amīcum", "amō")];

    expect(
      findTileError({ clauses, tiles: [{ id: "0", text: "amat" }] }, ["0"]).expected
    ).toBeNull();
  });

  test("two equal tiles can be swapped", () => {
    const clauses = [
      createClause("main", "tē", "videō"),
      createClause("main", createConjunction("et"), "tē", "vocō"),
    ];
    const tiles = ["tē", "videō", "et", "tē", "vocō"].map((text, index) => ({
      id: `${index}`,
      text,
    }));

    expect(findTileError({ clauses, tiles }, ["3", "1", "2", "0", "4"])).toBeUndefined();
  });
});

describe("a subordinate clause and a postpositive", () => {
  const clauses = [
    createClause(
      "main",
      createClause(
        "subordinate",
        createConjunction("cum"),
        createPhrase("Caesar", "subject"),
        "vēnisset"
      ),
      createPhrase("autem", "conjunction", "postpositive"),
      "hostēs",
      "fūgērunt"
    ),
  ];

  test.each([
    ["hostēs autem fūgērunt cum Caesar vēnisset", undefined],
    ["Caesar autem cum vēnisset hostēs fūgērunt", undefined],
    ["cum autem vēnisset Caesar fūgērunt hostēs", undefined],
    ["autem hostēs fūgērunt cum Caesar vēnisset", "postpositive"],
    ["hostēs autem fūgērunt vēnisset cum Caesar", "leading"],
    ["cum autem hostēs vēnisset Caesar fūgērunt", "clauseContiguity"],
  ])("%s", (order, expected) => {
    expect(findViolatedOrderRule(clauses, order.split(" "))).toBe(expected);
  });
});

describe("a question word, an address and a condition", () => {
  const clauses = [
    createClause(
      "main",
      createPhrase("cūr", "adverbial", "leading"),
      "labōrās",
      createPhrase("Mārce", "address", "detached"),
      createClause("subordinate", createConjunction("sī"), "aegrōtās")
    ),
  ];

  test.each([
    ["Mārce cūr labōrās sī aegrōtās", undefined],
    ["sī aegrōtās cūr labōrās Mārce", undefined],
    ["labōrās cūr Mārce sī aegrōtās", "leading"],
  ])("%s", (order, expected) => {
    expect(findViolatedOrderRule(clauses, order.split(" "))).toBe(expected);
  });
});

test("no subject precedes a relative pronoun", () => {
  const relative = createClause(
    "relative",
    createPhrase("quem", "object", "leading"),
    createPhrase("Iūlia", "subject"),
    "videt"
  );
  const clauses = [createClause("main", "puer", relative, "rīdet")];

  expect(findViolatedOrderRule(clauses, ["puer", "Iūlia", "quem", "videt", "rīdet"])).toBe(
    "leading"
  );
});

test("an ablative absolute stays in one piece", () => {
  const clauses = [
    createClause("main", createClause("ablativeAbsolute", "urbe", "captā"), "fūgit"),
  ];

  expect(findViolatedOrderRule(clauses, ["urbe", "fūgit", "captā"])).toBe("clauseContiguity");
});

test("an accusative with infinitive can enclose its governing verb", () => {
  const clauses = [
    createClause("main", createClause("accusativeWithInfinitive", "Mārcum", "venīre"), "dīcit"),
  ];

  expect(findViolatedOrderRule(clauses, ["Mārcum", "dīcit", "venīre"])).toBeUndefined();
});

test("two main clauses cannot swap their subjects", () => {
  const clauses = [
    createClause("main", "Mārcus", "clāmat"),
    createClause("main", createConjunction("sed"), "Fīdus", "tacet"),
  ];

  expect(findViolatedOrderRule(clauses, ["Fīdus", "clāmat", "sed", "Mārcus", "tacet"])).toBe(
    "clauseContiguity"
  );
});
