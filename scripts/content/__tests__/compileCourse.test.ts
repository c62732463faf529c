import { mkdtempSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

import { checkChapters, checkWords, compileCourse } from "../compileCourse";
import { createCourseExport } from "../courseExport";
import { formatError } from "../source/errors";
import { readDiskFile, type ReadFile } from "../source/yamlFile";
import { writeCourse } from "../writeCourse";

/** Serves the real shared files and chapter 1, changed by `editText`. Every other chapter is a broken draft. */
function createReadFile(editText = (text: string) => text): ReadFile {
  return (filePath) => {
    if (/chapters\/(?!001)/.test(filePath)) {
      return Buffer.from(
        filePath.endsWith("chapter.yaml")
          ? "title: Via\ntopic: Thema | Topic\ncomplete: false"
          : "a: b: c"
      );
    }
    return readDiskFile(filePath) && Buffer.from(editText(readFileSync(filePath, "utf8")));
  };
}

const { course, errors } = compileCourse(createReadFile());

test("builds the complete chapters, whatever the drafts contain", () => {
  expect({ errors, chapterIds: course.bodies.map(({ id }) => id) }).toEqual({
    errors: [],
    chapterIds: [1],
  });
});

test("lists a draft in the index without sets", () => {
  expect(course.index.chapters[103]).toMatchObject({
    id: 104,
    sectionId: 13,
    isBoss: true,
    isComplete: false,
    sets: [],
  });
});

test("lists the targets of a set in the index", () => {
  expect(course.index.chapters[0].sets[0]).toEqual({
    id: "1.1",
    wordIds: ["puella", "servus", "esse", "clamare", "et"],
    formItemIds: ["1.1.f1", "1.1.f2", "1.1.f3", "1.1.f4"],
    sentenceIds: ["1.1.s1", "1.1.s2"],
  });
});

test.each([
  ["CRLF", (text: string) => text.replaceAll("\n", "\r\n")],
  ["a BOM", (text: string) => `\uFEFF${text}`],
  ["decomposed macra", (text: string) => text.normalize("NFD")],
  ["no-break spaces", (text: string) => text.replaceAll(" ", "\u00A0")],
  ["trailing spaces", (text: string) => text.replaceAll("\n", "  \n")],
])("compiles files with %s to the same course", (_, editText) => {
  expect(compileCourse(createReadFile(editText))).toEqual({ course, errors: [] });
});

test("checks one chapter without the errors of others", () => {
  expect(checkChapters(createReadFile(), [1]).errors).toEqual([]);
});

test("reports a wrong number of words", () => {
  const readFile = createReadFile((text) => text.replace(/^hic-here:[^]*/m, ""));

  expect(checkWords(readFile, [1]).map(formatError)).toEqual([
    "content/chapters/001/words.yaml:1: expected 20 words, found 19",
  ]);
});

test("reports a formOf that is not a word id", () => {
  const readFile = createReadFile((text) => text.replace(/^puella:\n/m, "$&  formOf: puer\n"));

  expect(checkWords(readFile, [1]).map(formatError)).toEqual([
    'content/chapters/001/words.yaml:1: puella: formOf "puer" is not a word id',
  ]);
});

test("exports a word with its example and its forms", () => {
  const [word] = createCourseExport(course).words;

  expect(word.example.la).toBe("Iūlia puella est.");
  expect(word.forms).toContainEqual({ tags: ["genitive", "plural"], spellings: ["puellārum"] });
});

describe("writeCourse", () => {
  let outputDirectory: string;

  beforeEach(() => {
    outputDirectory = mkdtempSync(join(tmpdir(), "course-"));
  });

  afterEach(() => rmSync(outputDirectory, { recursive: true }));

  test("removes the body of a chapter that is no longer complete", () => {
    writeFileSync(join(outputDirectory, "chapter-002.json"), "{}");

    writeCourse(course, outputDirectory);

    expect(readdirSync(outputDirectory)).toEqual([
      "chapter-001.json",
      "index.ts",
      "lexicon.json",
      "summary.json",
    ]);
  });

  test("does not replace an unchanged file", () => {
    writeCourse(course, outputDirectory);
    const { ino } = statSync(join(outputDirectory, "lexicon.json"));

    writeCourse(course, outputDirectory);

    expect(statSync(join(outputDirectory, "lexicon.json")).ino).toBe(ino);
  });
});
