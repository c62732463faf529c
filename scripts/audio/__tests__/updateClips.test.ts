import { mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

import { updateClips } from "../updateClips";

const et = { file: "001/et.m4a", lemma: "et" };
const heu = { file: "002/heu.m4a", lemma: "heu" };
let outputDirectory;

async function renderFakeClips(utterances) {
  return utterances.map(({ segments }) =>
    Buffer.from(segments.map(({ symbol }) => symbol).join(""))
  );
}

function runUpdate(words) {
  return updateClips(words, outputDirectory, renderFakeClips);
}

beforeEach(() => {
  outputDirectory = mkdtempSync(path.join(tmpdir(), "passus-audio-test-"));
});

afterEach(() => {
  rmSync(outputDirectory, { recursive: true });
});

test("writes each clip to its word's file across batches", async () => {
  const words = Array.from({ length: 150 }, (_, index) => ({
    file: `001/${index}.m4a`,
    lemma: "et",
  }));

  await runUpdate([...words, { file: "011/que.m4a", lemma: "-que" }]);

  expect(readFileSync(path.join(outputDirectory, "011/que.m4a"), "utf8")).toBe("#kwe#");
});

test("regenerates only the clip whose pronunciation changed", async () => {
  await runUpdate([et, heu]);

  expect(await runUpdate([et, { ...heu, pronunciation: "heu" }])).toEqual({
    generatedCount: 1,
    unchangedCount: 1,
    removedCount: 0,
  });
});

test("regenerates a deleted clip", async () => {
  await runUpdate([et]);
  rmSync(path.join(outputDirectory, "001/et.m4a"));

  expect(await runUpdate([et])).toMatchObject({ generatedCount: 1 });
});

test("removes only the clip and empty directory of a removed word", async () => {
  writeFileSync(path.join(outputDirectory, "LICENSE"), "");
  await runUpdate([et, heu]);

  await runUpdate([et]);

  expect(readdirSync(outputDirectory).sort()).toEqual(["001", "LICENSE", "manifest.json"]);
});

test("retries a clip whose rendering failed", async () => {
  await runUpdate([heu]);
  const changed = [{ ...heu, pronunciation: "heu" }];
  const failedUpdate = updateClips(changed, outputDirectory, () =>
    Promise.reject(new Error("exit 1"))
  );
  await expect(failedUpdate).rejects.toThrow("exit 1");

  expect(await runUpdate(changed)).toMatchObject({ generatedCount: 1 });
});

test("names an invalid word before writing any file", async () => {
  await expect(runUpdate([et, { ...heu, pronunciation: "he.u" }])).rejects.toThrow(
    "Cannot transcribe 002/heu.m4a"
  );
  expect(readdirSync(outputDirectory)).toEqual([]);
});

test("names a malformed manifest", async () => {
  writeFileSync(path.join(outputDirectory, "manifest.json"), "{");

  await expect(runUpdate([et])).rejects.toThrow("manifest.json; delete it");
});
