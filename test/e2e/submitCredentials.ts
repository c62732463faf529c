import type { Credentials } from "@/services/api";

import type { AppDriver } from "./driver";

export async function submitCredentials(
  app: AppDriver,
  mode: "signUp" | "signIn",
  { email, password }: Credentials
) {
  await app.page.getByLabel(app.t("account.email"), { exact: true }).fill(email);
  await app.page.getByLabel(app.t("account.password"), { exact: true }).fill(password);
  await app.pressButton(app.t(`account.${mode}.submit`));
}
