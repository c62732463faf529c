import { isUtf8 } from "node:buffer";
import { existsSync, readFileSync } from "node:fs";

import { type Document, isMap, isNode, isScalar, LineCounter, parseDocument, Scalar } from "yaml";
import type { z } from "zod";

import { padChapterId } from "../syllabus";
import { catchError, type ContentError, type ReportError } from "./errors";

/** Returns the bytes of a file, given its path from the repository root, or undefined if it is missing. */
export type ReadFile = (filePath: string) => Uint8Array | undefined;

export type YamlPath = readonly PropertyKey[];

export type YamlFile<Data> = {
  data: Data;
  /** Binds a reporter to the key at `path`, or to line `lineIndex` of the text that is its value. */
  getReporter: (path: YamlPath, lineIndex?: number) => ReportError;
};

/** A directory of YAML files. A file that is missing or invalid is reported and yields undefined. */
export type SourceDirectory = {
  hasFile: (fileName: string) => boolean;
  readYaml: <Data>(fileName: string, schema: z.ZodType<Data>) => YamlFile<Data> | undefined;
};

const QUOTING_HINT = 'check the indentation, and put a value that contains ": " in double quotes';

export const readDiskFile: ReadFile = (filePath) =>
  existsSync(filePath) ? readFileSync(filePath) : undefined;

/** Opens `content/chapters/<chapterId>`, or `content` itself without a `chapterId`. */
export function openSourceDirectory(
  readFile: ReadFile,
  errors: ContentError[],
  chapterId?: number
): SourceDirectory {
  const directory = chapterId ? `content/chapters/${padChapterId(chapterId)}` : "content";
  return {
    hasFile: (fileName) => readFile(`${directory}/${fileName}`) !== undefined,
    readYaml: (fileName, schema) => {
      const filePath = `${directory}/${fileName}`;
      const reportLine = (line: number, message: string): void => {
        errors.push({ chapterId, filePath, line, message });
      };
      const bytes = readFile(filePath);
      if (!bytes || !isUtf8(bytes)) {
        reportLine(
          1,
          bytes ? "the file is not UTF-8; save it in that encoding" : "the file is missing"
        );
        return undefined;
      }
      const file = parseYaml(new TextDecoder().decode(bytes), reportLine);
      const data = validateValue(file, [], file.data, schema);
      return data === undefined ? undefined : { ...file, data };
    },
  };
}

/** Parses `value`, which stands at `path` in `file`, and reports each violation of `schema`. */
export function validateValue<Data>(
  file: YamlFile<unknown>,
  path: YamlPath,
  value: unknown,
  schema: z.ZodType<Data>
): Data | undefined {
  const result = schema.safeParse(value);
  for (const issue of result.error?.issues ?? []) {
    const issuePath = [...path, ...issue.path];
    file.getReporter(issuePath)(`${issuePath.map(String).join(".") || "file"}: ${issue.message}`);
  }
  return result.data;
}

/** Composes macra, and unifies line endings and no-break spaces. */
function normalizeText(text: string): string {
  return text.normalize("NFC").replace(/\r\n?/g, "\n").replaceAll("\u00A0", " ");
}

function parseYaml(
  text: string,
  reportLine: (line: number, message: string) => void
): YamlFile<unknown> {
  const lineCounter = new LineCounter();
  const getLine = (offset: number): number => lineCounter.linePos(offset).line;
  // The failsafe schema keeps meanings such as "no", "true" and "null" as strings.
  const document = parseDocument(normalizeText(text), {
    schema: "failsafe",
    lineCounter,
    prettyErrors: false,
    logLevel: "error",
  });
  for (const error of document.errors) {
    reportLine(getLine(error.pos[0]), `invalid YAML: ${error.message} (${QUOTING_HINT})`);
  }

  function getReporter(path: YamlPath, lineIndex?: number): ReportError {
    return (message) => {
      const value = document.getIn(path, true);
      const isBlock = isScalar(value) && value.type === Scalar.BLOCK_LITERAL;
      const lineOffset = isBlock && lineIndex !== undefined ? lineIndex + 1 : 0;
      reportLine(getLine(findKeyOffset(document, path)) + lineOffset, message);
    };
  }
  return { data: catchError<unknown>(getReporter([]), () => document.toJS()), getReporter };
}

/** Returns the offset of the key or list item at `path`, or of its nearest ancestor that exists. */
function findKeyOffset(document: Document, path: YamlPath): number {
  if (path.length === 0) {
    return 0;
  }
  const parentPath = path.slice(0, -1);
  const parent = document.getIn(parentPath, true);
  const node = isMap(parent)
    ? parent.items.find(({ key }) => isScalar(key) && key.value === path.at(-1))?.key
    : document.getIn(path, true);
  return isNode(node) && node.range ? node.range[0] : findKeyOffset(document, parentPath);
}
