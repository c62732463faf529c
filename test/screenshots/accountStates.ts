import { TEST_CREDENTIALS } from "@/dev/scenarios/seedAccount";

import type { AppDriver } from "../e2e/driver";
import { submitCredentials } from "../e2e/submitCredentials";
import type { ScreenState } from "./screenState";

const openLeagueTab = (app: AppDriver) =>
  app.page.getByRole("tab", { name: app.t("common.tabs.league") }).click();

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
  league: ["/profile?scenario=signed-in", openLeagueTab],
  "league-relegation": [
    "/profile?scenario=signed-in",
    async (app) => {
      await openLeagueTab(app);
      await app.page.getByText(app.t("league.zones.relegation")).scrollIntoViewIfNeeded();
    },
  ],
  "league-guest": ["/league?scenario=mid-chapter"],
  "league-new-week": ["/league?scenario=new-week"],
  "league-alone": ["/profile?scenario=signed-in-alone", openLeagueTab],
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
