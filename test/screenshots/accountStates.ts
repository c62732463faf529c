import { TEST_CREDENTIALS } from "@/dev/scenarios/seedAccount";

import { submitCredentials } from "../e2e/submitCredentials";
import type { ScreenState } from "./screenState";

export const ACCOUNT_STATES: Record<string, ScreenState> = {
  "account-guest": ["/account?scenario=mid-chapter"],
  account: ["/account?scenario=signed-in"],
  "account-offline": ["/account?scenario=offline", (app) => app.page.getByRole("switch").click()],
  "account-expired": ["/account?scenario=session-expired"],
  "sign-up": ["/account/sign-up?scenario=signed-out"],
  "sign-up-errors": [
    "/account/sign-up?scenario=signed-out",
    (app) => submitCredentials(app, "signUp", { email: "flavia", password: "short" }),
  ],
  "sign-in-offline": [
    "/account/sign-in?scenario=signed-out-offline",
    (app) => submitCredentials(app, "signIn", TEST_CREDENTIALS),
  ],
  "sign-in-conflict": [
    "/account/sign-in?scenario=signed-out",
    (app) => submitCredentials(app, "signIn", TEST_CREDENTIALS),
  ],
  "reset-request": ["/account/reset?scenario=signed-out"],
  "reset-confirm": [
    `/account/reset?scenario=signed-out&email=${TEST_CREDENTIALS.email}`,
    (app) => app.pressButton(app.t("account.reset.request.submit")),
  ],
  league: ["/league?scenario=signed-in"],
  "league-relegation": [
    "/league?scenario=signed-in",
    (app) => app.page.getByText(app.t("league.zones.relegation")).scrollIntoViewIfNeeded(),
  ],
  "league-guest": ["/league?scenario=mid-chapter"],
  "league-new-week": ["/league?scenario=new-week"],
  "league-alone": ["/league?scenario=signed-in-alone"],
  "league-offline": ["/league?scenario=offline"],
  "league-error": ["/league?scenario=server-error"],
  friends: ["/friends?scenario=signed-in"],
  "friends-guest": ["/friends?scenario=mid-chapter"],
  "friends-empty": ["/friends?scenario=signed-in-alone"],
  "friends-offline": ["/friends?scenario=offline"],
  "friends-search": [
    "/friends?scenario=signed-in",
    (app) => app.page.getByRole("textbox").fill("ma"),
  ],
  "friends-no-match": [
    "/friends?scenario=signed-in",
    (app) => app.page.getByRole("textbox").fill("Hannibal"),
  ],
};
