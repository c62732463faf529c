import { expect, test } from "@playwright/test";

import { AppDriver } from "./driver";

test("a new learner masters chapter 1 and finds chapter 2 open after a restart", async ({
  page,
}) => {
  const app = new AppDriver(page);
  await app.openUrl("/");
  await page.getByRole("radio", { name: "10 XP" }).click();
  await app.pressButton("Continue");
  await page.getByRole("textbox", { name: "Nickname" }).fill("Flavia");
  await app.pressButton("Start");

  await app.pressButton(/^Chapter 1\b/);
  await app.pressButton("Start with set 1");
  await app.pressButton("On to set 1");
  await app.answerItems(10);
  while ((await page.getByText(/^Chapter 2 (opens at|is open)/).innerText()).includes("opens at")) {
    await app.pressButton("Continue");
    await app.pressButton(/^Continue with set/);
    await app.answerItems(10);
  }
  await app.pressButton("On to chapter 2");
  await expect(page.getByText("Reach 80% to open chapter 3")).toBeVisible();

  await page.goto("/");
  await expect(app.getButton(/^Chapter 1\b.*mastered/)).toBeVisible();
  await expect(app.getButton(/^Chapter 2\b.*open/)).toBeVisible();
});
