import { readdirSync, writeFileSync } from "node:fs";
import path from "node:path";

const AUDIO_DIRECTORY = "assets/audio";

/** Maps each word id to its clip. Metro bundles an asset only when a `require` names it literally. */
export function writeClipIndex(outputFile: string): void {
  const entries = readdirSync(AUDIO_DIRECTORY, { recursive: true, encoding: "utf8" })
    .filter((file) => file.endsWith(".m4a"))
    .sort()
    .map((file) => {
      const { dir, name, base } = path.parse(file);
      return `  "${name}": () => require("@/${AUDIO_DIRECTORY}/${dir}/${base}"),\n`;
    });
  writeFileSync(
    outputFile,
    `export const CLIP_LOADERS: Record<string, () => number> = {\n${entries.join("")}};\n`
  );
}
