// Checks the output of `expo export --source-maps` for its size and for development code.
import { readFileSync, statSync } from "node:fs";
import path from "node:path";

import { printTarget } from "./printTarget";

type ExportMetadata = {
  fileMetadata: Record<string, { bundle: string; assets: { path: string }[] }>;
};

const OUTPUT_DIRECTORY = "dist";
const MAX_SIZE_MB = 28;
const DEVELOPMENT_SOURCE_PATTERN = /^\/?(dev|test|scripts)\//;
const ENTRY_SOURCE_PATTERN = /^\/?index\.tsx$/;

function readJson<Value>(file: string): Value {
  return JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, file), "utf8")) as Value;
}

for (const [platform, { bundle, assets }] of Object.entries(
  readJson<ExportMetadata>("metadata.json").fileMetadata
)) {
  const files = [...new Set([bundle, ...assets.map((asset) => asset.path)])];
  const sizeMb =
    files.reduce((sum, file) => sum + statSync(path.join(OUTPUT_DIRECTORY, file)).size, 0) / 1e6;
  printTarget(
    sizeMb < MAX_SIZE_MB,
    `${platform} bytecode and assets: ${sizeMb.toFixed(1)} MB (under ${MAX_SIZE_MB} MB)`
  );

  const { sources } = readJson<{ sources: string[] }>(`${bundle}.map`);
  if (!sources.some((source) => ENTRY_SOURCE_PATTERN.test(source))) {
    throw new Error(`${bundle}.map does not list index.tsx, so its paths cannot be checked`);
  }
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));
  printTarget(
    developmentSources.length === 0,
    `${platform} development modules: ${developmentSources.join(", ") || "none"}`
  );
}
