import path from "node:path";

import { course } from "@/services/course";

import { renderClips } from "./renderClips";
import { updateClips } from "./updateClips";

const OUTPUT_DIRECTORY = "assets/audio";

async function buildAudio(): Promise<void> {
  const words = course.getReachedWords(course.chapters.length).map((word) => ({
    file: path.posix.relative(OUTPUT_DIRECTORY, word.audioFile),
    lemma: word.lemma,
    pronunciation: word.pronunciation,
  }));
  const { generatedCount, unchangedCount, removedCount } = await updateClips(
    words,
    OUTPUT_DIRECTORY,
    renderClips
  );
  console.log(
    `Clips: ${generatedCount} generated, ${unchangedCount} unchanged, ${removedCount} removed`
  );
}

buildAudio().catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});
