import { readdirSync, readFileSync, writeFileSync } from "node:fs";
import path from "node:path";

import { dependencies } from "@/package.json";

type License = { name: string; licenseId: string; paragraphs: string[] };

/** Collects the licences of the voice and of the app's direct dependencies for the About screen. */
export function writeLicenses(outputFile: string): void {
  const voiceLicense: License = {
    name: "Suopuhe",
    licenseId: "LGPL-2.0-or-later",
    paragraphs: readParagraphs("assets/audio/LICENSE"),
  };
  writeFileSync(
    outputFile,
    JSON.stringify([voiceLicense, ...Object.keys(dependencies).map(readPackageLicense)])
  );
}

function readPackageLicense(name: string): License {
  const directory = path.join("node_modules", name);
  const { license } = JSON.parse(readFileSync(path.join(directory, "package.json"), "utf8")) as {
    license: string;
  };
  const paragraphs = readdirSync(directory)
    .filter((file) => /^licen[cs]e/i.test(file))
    .flatMap((file) => readParagraphs(path.join(directory, file)));
  return { name, licenseId: license, paragraphs: paragraphs.length > 0 ? paragraphs : [license] };
}

/** Joins hard-wrapped lines, so that the text reflows on a narrow screen. */
function readParagraphs(file: string): string[] {
  return readFileSync(file, "utf8")
    .trim()
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.replace(/\s+/g, " ").trim());
}
