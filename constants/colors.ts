const lightColors = {
  background: "#F3ECDD",
  surface: "#FDF9F0",
  textPrimary: "#33281E",
  textMuted: "#6F5F4A",
  divider: "#DDD0B7",
  primary: "#B5432E",
  primaryShadow: "#86301F",
  info: "#2B6683",
  infoShadow: "#1C4A61",
  infoSurface: "#DCEAF0",
  correct: "#37702F",
  correctShadow: "#244D1F",
  correctSurface: "#E2EDD2",
  incorrect: "#A82A45",
  incorrectShadow: "#771B30",
  incorrectSurface: "#F9E0DD",
  reward: "#F0BC3F",
  rewardShadow: "#C08A1C",
  rewardSurface: "#F5E3B8",
  progress: "#6CA24A",
  boss: "#5E3A66",
  bossShadow: "#412747",
  /** Text and icons on primary, info, correct and incorrect. */
  onAccent: "#FFFBF3",
  onReward: "#43300A",
  onBoss: "#FFFBF3",
};

export type ColorName = keyof typeof lightColors;
export type Colors = Record<ColorName, string>;

const darkColors: Colors = {
  ...lightColors,
  background: "#1D1813",
  surface: "#2C251D",
  textPrimary: "#F2E9D8",
  textMuted: "#B5A68C",
  divider: "#483D2F",
  primary: "#E58262",
  primaryShadow: "#A8523A",
  info: "#86BFD9",
  infoShadow: "#4C819A",
  infoSurface: "#1F3039",
  correct: "#93C97B",
  correctShadow: "#5A8C46",
  correctSurface: "#26341F",
  incorrect: "#F2919F",
  incorrectShadow: "#B05866",
  incorrectSurface: "#3F2024",
  rewardSurface: "#3A2E17",
  onAccent: "#1D1813",
};

export const COLORS_BY_SCHEME: Record<"light" | "dark", Colors> = {
  light: lightColors,
  dark: darkColors,
};

/** League shields by tier, and avatars. The same in both schemes, under light text. */
export const EMBLEM_COLORS = [
  "#8A5229",
  lightColors.correct,
  lightColors.info,
  lightColors.primary,
  "#764880",
];
