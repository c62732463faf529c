import type { TextQuestion } from "@/domain/course";

import { shuffleByKey } from "../shuffleByKey";
import { catchError, checkCount } from "../source/errors";
import { parseLocalized } from "../source/notation";
import type { SourceLine } from "../source/passages";

/** Reads a prompt line and its `+` and `-` option lines, and shuffles the options reproducibly. */
export function compileQuestion([promptLine, ...optionLines]: SourceLine[]):
  | TextQuestion
  | undefined {
  const prompt = catchError(promptLine.report, () => parseLocalized(promptLine.text));
  const options = shuffleByKey(optionLines, ({ text }) => promptLine.text + text).flatMap(
    ({ text, report }) => {
      if (!/^[+-] /.test(text)) {
        report(`an option starts with "+ " or "- ", found "${text}"`);
      }
      const label = catchError(report, () => parseLocalized(text.slice(2)));
      return label ? { label, isCorrect: text.startsWith("+") } : [];
    }
  );
  checkCount(promptLine.report, "options", optionLines.length, { min: 3, max: 4 });
  checkCount(
    promptLine.report,
    'option marked "+"',
    options.filter(({ isCorrect }) => isCorrect).length,
    1
  );
  return (
    prompt && {
      prompt,
      options: options.map(({ label }) => label),
      answerIndex: options.findIndex(({ isCorrect }) => isCorrect),
    }
  );
}
