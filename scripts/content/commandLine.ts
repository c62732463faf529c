import { catchError, type ContentError, formatError } from "./source/errors";
import { CHAPTER_IDS } from "./syllabus";

/** Parses `12`, `9-16` or a comma-separated list of both. */
export function parseChapterIds(text: string): number[] {
  const ranges = text.split(",").map((range) => {
    const match = /^(\d+)(?:-(\d+))?$/.exec(range.trim());
    const first = Number(match?.[1]);
    const last = Number(match?.[2] ?? first);
    if (!CHAPTER_IDS.includes(first) || !CHAPTER_IDS.includes(last) || first > last) {
      throw new Error(
        `--chapter expects ids from 1 to ${CHAPTER_IDS.length}, such as 12, 9-16 or 9,12; found "${text}"`
      );
    }
    return { first, last };
  });
  return CHAPTER_IDS.filter((id) => ranges.some(({ first, last }) => id >= first && id <= last));
}

export function assertNoErrors(errors: ContentError[]): void {
  const lines = [...new Set(errors.map(formatError))];
  if (lines.length > 0) {
    throw new Error([...lines, `Errors: ${lines.length}`].join("\n"));
  }
}

/** Runs `command`, and turns an error into its message on stderr and exit status 1. */
export function runCommand(command: () => void): void {
  catchError((message) => {
    console.error(message);
    process.exitCode = 1;
  }, command);
}
