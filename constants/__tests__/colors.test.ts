import { COLORS_BY_SCHEME } from "../colors";

const TEXT_COLORS_BY_BACKGROUND = {
  background: ["textPrimary", "textMuted", "primary", "info", "incorrect"],
  surface: ["textPrimary", "textMuted", "primary", "info", "correct", "incorrect"],
  infoSurface: ["textPrimary", "textMuted", "info"],
  correctSurface: ["textPrimary", "textMuted", "correct"],
  incorrectSurface: ["textPrimary", "textMuted", "info", "incorrect"],
  primary: ["onAccent"],
  info: ["onAccent"],
  correct: ["onAccent"],
  incorrect: ["onAccent"],
  reward: ["onReward"],
  boss: ["onBoss", "reward"],
};
const COLOR_PAIRS = Object.entries(TEXT_COLORS_BY_BACKGROUND).flatMap(([background, textColors]) =>
  textColors.map((textColor) => [textColor, background])
);

/** The relative luminance of WCAG 2. */
function getLuminance(hexColor) {
  const [red, green, blue] = hexColor
    .match(/\w\w/g)
    .map((channel) => Number.parseInt(channel, 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

describe.each(Object.entries(COLORS_BY_SCHEME))("%s", (_scheme, colors) => {
  test.each(COLOR_PAIRS)("%s on %s has a contrast of 4.5", (textColor, background) => {
    const luminances = [textColor, background].map((name) => getLuminance(colors[name]) + 0.05);

    expect(Math.max(...luminances) / Math.min(...luminances)).toBeGreaterThanOrEqual(4.5);
  });
});
