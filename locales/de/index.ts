import { about } from "./about";
import { account } from "./account";
import { chapter } from "./chapter";
import { common } from "./common";
import { exercise } from "./exercise";
import { flash } from "./flash";
import { friends } from "./friends";
import { grammar } from "./grammar";
import { league } from "./league";
import { mascot } from "./mascot";
import { onboarding } from "./onboarding";
import { path } from "./path";
import { profile } from "./profile";
import { reading } from "./reading";
import { review } from "./review";
import { summary } from "./summary";
import { words } from "./words";

export const de = {
  about,
  account,
  chapter,
  common,
  exercise,
  flash,
  friends,
  grammar,
  league,
  mascot,
  onboarding,
  path,
  profile,
  reading,
  review,
  summary,
  words,
};
