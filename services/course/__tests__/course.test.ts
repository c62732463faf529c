import { createCourse } from "@/domain/course";
import { courseSource } from "@/generated/course";

import { course } from "..";

function createObservedCourse() {
  const loadLexicon = jest.fn(courseSource.loadLexicon);
  const loadChapterBody = jest.fn(courseSource.loadChapterBody);
  return {
    observedCourse: createCourse({ ...courseSource, loadLexicon, loadChapterBody }),
    loadLexicon,
    loadChapterBody,
  };
}

test("serves the index without the lexicon or a chapter body", () => {
  const { observedCourse, loadLexicon, loadChapterBody } = createObservedCourse();

  expect(observedCourse.getSectionOfChapter(104).town).toBe("Rōma");
  expect(loadLexicon).not.toHaveBeenCalled();
  expect(loadChapterBody).not.toHaveBeenCalled();
});

test("loads only the body that holds an item, and only once", () => {
  const { observedCourse, loadChapterBody } = createObservedCourse();

  observedCourse.getSentence("2.1.s1");
  observedCourse.getFormItem("2.4.f4");

  expect(loadChapterBody.mock.calls).toEqual([[2]]);
});

test("lists the words of the reached chapters", () => {
  expect(course.getReachedWords(3)).toHaveLength(60);
});

test("introduces the ablative in chapter 6", () => {
  const rosa = course.getWord("rosa");

  expect(course.isFormIntroduced(rosa, ["ablative", "singular"], 5)).toBe(false);
  expect(course.isFormIntroduced(rosa, ["ablative", "singular"], 6)).toBe(true);
});

test("names an unknown word id", () => {
  expect(() => course.getWord("pizza")).toThrow("The course has no word with id pizza");
});

test("has a word for every word id and class that a form rule names", () => {
  const knownNames = new Set(
    course.getReachedWords(104).flatMap((word) => [word.id, ...word.wordClasses])
  );
  const ruleNames = courseSource.index.formRules.flatMap((rule) => rule.wordTerms.flat());

  expect(ruleNames.filter((name) => !knownNames.has(name))).toEqual([]);
});
