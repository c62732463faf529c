import { parseArgs } from "node:util";

import type { FormItem } from "@/domain/course";

import { assertNoErrors, parseChapterIds, runCommand } from "./commandLine";
import { checkChapters, checkWords, compileCourse } from "./compileCourse";
import { readDiskFile } from "./source/yamlFile";
import { CHAPTER_IDS } from "./syllabus";
import { writeCourse } from "./writeCourse";

const OUTPUT_DIRECTORY = "generated/course";

function runBuild(): void {
  const { course, errors } = compileCourse(readDiskFile);
  assertNoErrors(errors);
  writeCourse(course, OUTPUT_DIRECTORY);
  console.log(
    `Built ${course.bodies.length} of ${CHAPTER_IDS.length} chapters and ${course.lexicon.words.length} words into ${OUTPUT_DIRECTORY}.`
  );
}

function runChapterCheck(chapterIds: number[]): void {
  const { bodies, errors } = checkChapters(readDiskFile, chapterIds);
  assertNoErrors(errors);
  for (const { id, formItems } of bodies) {
    console.log(
      `Chapter ${id} has no errors. Form items: ${formItems.map(formatFormItem).join(", ") || "none"}`
    );
  }
}

function runWordCheck(chapterIds: number[]): void {
  assertNoErrors(checkWords(readDiskFile, chapterIds));
  console.log("The dictionary entries have no errors.");
}

function formatFormItem({ form, agreesWith }: FormItem): string {
  return agreesWith ? `${agreesWith.form} ${form}` : form;
}

runCommand(() => {
  const { values } = parseArgs({
    options: { chapter: { type: "string" }, words: { type: "boolean" } },
  });
  const chapterIds = values.chapter === undefined ? undefined : parseChapterIds(values.chapter);
  if (values.words) {
    runWordCheck(chapterIds ?? CHAPTER_IDS);
  } else if (chapterIds) {
    runChapterCheck(chapterIds);
  } else {
    runBuild();
  }
});
