import { expect, test } from "@playwright/test";

import { AppDriver } from "./driver";

test("a tile dragged in front of the sentence becomes its first tile", async ({ page }) => {
  const app = new AppDriver(page);
  await app.openUrl("/exercise?kind=chapterTest&chapterId=6&scenario=mid-chapter");
  await app.advanceToItemType("buildSentence");
  const answer = page.getByTestId("sentence-answer");
  const nextTile = page.getByTestId("sentence-bank").getByRole("button").first();
  const tappedText = await nextTile.innerText();
  await nextTile.click();
  const draggedText = await nextTile.innerText();

  await nextTile.dragTo(answer, { targetPosition: { x: 2, y: 20 }, steps: 40 });

  await expect(answer.getByRole("button")).toHaveText([draggedText, tappedText]);
});
