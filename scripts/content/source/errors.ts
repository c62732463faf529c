import type { Range } from "../syllabus";

export type ContentError = {
  /** Undefined for a file that all chapters share. */
  chapterId: number | undefined;
  filePath: string;
  line: number;
  message: string;
};

/** Records an error at the source position that the function is bound to. */
export type ReportError = (message: string) => void;

export function formatError({ filePath, line, message }: ContentError): string {
  return `${filePath}:${line}: ${message}`;
}

/** Returns the result of `compute`, or reports the error that it throws and returns undefined. */
export function catchError<Value>(report: ReportError, compute: () => Value): Value | undefined {
  try {
    return compute();
  } catch (error) {
    report(error instanceof Error ? error.message : String(error));
    return undefined;
  }
}

export function checkCount(
  report: ReportError,
  subject: string,
  count: number,
  expected: Range | number
): void {
  const { min, max } = typeof expected === "number" ? { min: expected, max: expected } : expected;
  if (count >= min && count <= max) {
    return;
  }
  const upperBound = max === Infinity ? " or more" : ` to ${max}`;
  report(`expected ${min}${max === min ? "" : upperBound} ${subject}, found ${count}`);
}
