import type { ScreenState } from "./screenState";

export const TAB_STATES: Record<string, ScreenState> = {
  onboarding: ["/?scenario=new"],
  "onboarding-name-error": [
    "/?scenario=new",
    (app) =>
      app
        .pressButton(app.t("common.continue"))
        .then(() => app.pressButton(app.t("onboarding.start"))),
  ],
  "path-first": ["/?scenario=first-chapter"],
  path: ["/?scenario=mid-chapter"],
  "path-boss": ["/?scenario=before-boss"],
  "path-late": ["/?scenario=late-course"],
  "path-rome": ["/?scenario=last-boss"],
  review: ["/review?scenario=reviews-due"],
  "review-backlog": ["/review?scenario=review-backlog"],
  "review-empty": ["/review?scenario=mid-chapter"],
  "review-first": ["/review?scenario=first-chapter"],
  words: ["/words?scenario=class-test"],
  "words-filter": [
    "/words?scenario=class-test",
    (app) =>
      app
        .pressButton(app.t("words.filter.all"))
        .then(() => app.page.getByRole("checkbox").nth(11).click()),
  ],
  "words-empty": [
    "/words?scenario=class-test",
    (app) => app.page.getByRole("textbox").fill("xylophon"),
  ],
  "word-noun": ["/word/insula?scenario=class-test"],
  "word-verb": ["/word/appropinquare?scenario=late-course"],
  profile: ["/profile?scenario=mid-chapter"],
  "profile-first": ["/profile?scenario=first-chapter"],
  "profile-settings": [
    "/profile?scenario=last-boss",
    async (app) => {
      await app.pressButton(new RegExp(app.t("profile.caseOrder")));
      await app.page.getByRole("switch", { name: app.t("profile.reminder.title") }).click();
      await app.getButton(app.t("about.title")).scrollIntoViewIfNeeded();
    },
  ],
  nickname: ["/nickname?scenario=mid-chapter"],
  about: ["/about?scenario=mid-chapter"],
  "error-read": ["/?scenario=read-failure"],
  "error-write": ["/chapter/2/grammar?scenario=write-failure"],
  "error-locked": ["/chapter/9?scenario=first-chapter"],
};
