import { createHash } from "node:crypto";
import { existsSync, readFileSync, writeFileSync } from "node:fs";
import path from "node:path";
import { z } from "zod";

import { formatUtterance } from "./festivalScript";
import { SETTINGS } from "./settings";
import type { Utterance } from "./utterance";

/** Maps a clip's path, relative to the output directory, to the fingerprint it was built from. */
type Manifest = Map<string, string>;

const MANIFEST_FILE = "manifest.json";
const manifestSchema = z.record(z.string(), z.string());

export function computeFingerprint(utterance: Utterance): string {
  const input = JSON.stringify([SETTINGS, formatUtterance(utterance)]);
  return createHash("sha256").update(input).digest("hex").slice(0, 16);
}

export function readManifest(outputDirectory: string): Manifest {
  const file = path.join(outputDirectory, MANIFEST_FILE);
  if (!existsSync(file)) {
    return new Map();
  }
  try {
    return new Map(Object.entries(manifestSchema.parse(JSON.parse(readFileSync(file, "utf8")))));
  } catch (cause) {
    throw new Error(`Cannot parse ${file}; delete it to regenerate all clips`, { cause });
  }
}

export function writeManifest(outputDirectory: string, manifest: Manifest): void {
  const entries = [...manifest].sort(([left], [right]) => (left < right ? -1 : 1));
  const json = JSON.stringify(Object.fromEntries(entries), null, 2);
  writeFileSync(path.join(outputDirectory, MANIFEST_FILE), `${json}\n`);
}
