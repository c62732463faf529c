import { expect, test } from "@playwright/test";

import { startRealServer } from "../startRealServer";
import { AppDriver } from "./driver";
import { submitCredentials } from "./submitCredentials";

let server: Awaited<ReturnType<typeof startRealServer>>;

test.beforeAll(async () => {
  server = await startRealServer();
});
test.afterAll(() => server.stop());

const createCredentials = (name: string) => ({
  email: `${name}@example.com`,
  password: "correct horse",
});

async function openTab(app: AppDriver, name: string) {
  await app.page.getByRole("tab", { name }).click();
}

async function signUp(app: AppDriver, credentials) {
  await app.openUrl(`/profile?scenario=reviews-due&api=${server.url}`);
  await app.pressButton("Account");
  await app.pressButton("Save progress");
  await submitCredentials(app, "signUp", credentials);
  await expect(app.page.getByText("All saved")).toBeVisible();
}

async function openSignIn(app: AppDriver) {
  await app.openUrl(`/?api=${server.url}`);
  await app.pressButton("I have an account");
}

async function readTotalXp(app: AppDriver) {
  const label = await app.page.getByLabel(/^Total XP/).getAttribute("aria-label");
  return Number(label.replace(/\D/g, ""));
}

test("a review completed offline reaches a second signed-in device after reconnecting", async ({
  page,
  browser,
}) => {
  const credentials = createCredentials("offline");
  const phone = new AppDriver(page);
  const tablet = new AppDriver(await browser.newPage());
  await signUp(phone, credentials);
  await phone.pressButton("Back");
  const initialXp = await readTotalXp(phone);
  await openSignIn(tablet);
  await submitCredentials(tablet, "signIn", credentials);
  await openTab(tablet, "Profile");
  expect(await readTotalXp(tablet)).toBe(initialXp);

  await page.context().setOffline(true);
  await openTab(phone, "Review");
  await phone.pressButton("Start review");
  await phone.answerItems(10);
  await phone.pressButton("Continue");
  await openTab(phone, "Profile");
  await expect.poll(() => readTotalXp(phone)).toBe(initialXp + 10);
  await phone.pressButton("Account");
  await expect(page.getByText(/changes are waiting on this device/)).toBeVisible();

  await page.context().setOffline(false);
  await expect(page.getByText("All saved")).toBeVisible();
  await tablet.openUrl(`/profile?api=${server.url}`);
  await expect.poll(() => readTotalXp(tablet)).toBe(initialXp + 10);
  await openTab(tablet, "League");
  await expect(tablet.page.getByLabel(/^Place \d, You/)).toBeVisible();
  await tablet.page.close();
});

test("a guest sees a save-progress prompt and no ranking in League", async ({ page }) => {
  const app = new AppDriver(page);
  await app.openUrl(`/?scenario=first-chapter&api=${server.url}`);

  await openTab(app, "League");

  await expect(app.getButton("Save progress")).toBeVisible();
  await expect(page.getByLabel(/^Place \d/)).toHaveCount(0);
});

test("deleting the account returns to onboarding and invalidates the credentials", async ({
  page,
}) => {
  const credentials = createCredentials("deleted");
  const app = new AppDriver(page);
  await signUp(app, credentials);

  page.once("dialog", (dialog) => dialog.accept());
  await app.pressButton("Delete account");

  await expect(page.getByText(app.t("onboarding.goalTitle"))).toBeVisible();
  await app.pressButton("I have an account");
  await submitCredentials(app, "signIn", credentials);
  await expect(page.getByText("The e-mail address or the password is wrong.")).toBeVisible();
});

test("a mailed code sets a new password and restores the progress", async ({ page }) => {
  const credentials = createCredentials("reset");
  const app = new AppDriver(page);
  await signUp(app, credentials);
  await openSignIn(app);
  await page.getByLabel("E-mail").fill(credentials.email);

  await app.pressButton("Forgot your password?");
  await app.pressButton("Send code");
  await page
    .getByLabel("Code", { exact: true })
    .fill(await server.readResetCode(credentials.email));
  await page.getByLabel("New password", { exact: true }).fill("another horse");
  await app.pressButton("Set new password");

  await expect(app.getButton(/^Chapter 7\b.*open/)).toBeVisible();
});
