import type { SceneryName } from "@/components/artwork";

type SchemeColor = { light: string; dark: string };
type SectionTheme = { ground: SchemeColor; banner: string; scenery: SceneryName[] };

/** In section order. */
const SECTION_THEMES: SectionTheme[] = [
  {
    ground: { light: "#DDDFA8", dark: "#232B20" },
    banner: "#2B6683",
    scenery: ["cypresses", "amphorae", "pine", "milestone"],
  },
  {
    ground: { light: "#F0DFAE", dark: "#302A1B" },
    banner: "#1F6B66",
    scenery: ["ruin", "flowers", "cypresses", "amphorae"],
  },
  {
    ground: { light: "#D3DB9A", dark: "#282D19" },
    banner: "#59661F",
    scenery: ["olive", "sheep", "olive", "flowers"],
  },
  {
    ground: { light: "#C9E0C3", dark: "#1C2C25" },
    banner: "#A04A2C",
    scenery: ["oak", "rocks", "cypresses", "milestone"],
  },
  {
    ground: { light: "#E8E0A2", dark: "#2E2B18" },
    banner: "#7D3552",
    scenery: ["cypresses", "milestone", "pine", "flowers"],
  },
  {
    ground: { light: "#CFD8C6", dark: "#232928" },
    banner: "#4B5A6B",
    scenery: ["tent", "rocks", "oak", "rocks"],
  },
  {
    ground: { light: "#F2D7AE", dark: "#33261B" },
    banner: "#A63A2A",
    scenery: ["pine", "flowers", "ruin", "amphorae"],
  },
  {
    ground: { light: "#D6E3A6", dark: "#212D1B" },
    banner: "#6A3C78",
    scenery: ["vines", "amphorae", "vines", "cypresses"],
  },
  {
    ground: { light: "#C4E0CF", dark: "#192C2B" },
    banner: "#24628F",
    scenery: ["pond", "flowers", "oak", "milestone"],
  },
  {
    ground: { light: "#F3E4BC", dark: "#2F2A20" },
    banner: "#9C4048",
    scenery: ["pine", "amphorae", "pond", "flowers"],
  },
  {
    ground: { light: "#DADBBC", dark: "#282923" },
    banner: "#454F8C",
    scenery: ["olive", "rocks", "ruin", "sheep"],
  },
  {
    ground: { light: "#C2DBAA", dark: "#19291C" },
    banner: "#33673A",
    scenery: ["tomb", "cypresses", "oak", "milestone"],
  },
  {
    ground: { light: "#F3DC9F", dark: "#332816" },
    banner: "#7A2440",
    scenery: ["pine", "cypresses", "tomb", "flowers"],
  },
];

const SEA_COLOR: SchemeColor = { light: "#A5D2E0", dark: "#1B3441" };

export const TERRAIN_COLORS = {
  light: {
    bed: "#C2B08F",
    stones: ["#E8DBC0", "#DACAAB"],
    patch: "rgba(92, 122, 48, 0.14)",
    grass: "rgba(92, 122, 48, 0.4)",
  },
  dark: {
    bed: "#3B3328",
    stones: ["#574C3C", "#4B4133"],
    patch: "rgba(190, 215, 150, 0.07)",
    grass: "rgba(190, 215, 150, 0.2)",
  },
};

export function getSectionTheme(sectionId: number): SectionTheme {
  return SECTION_THEMES[sectionId - 1];
}

/** `sectionId` 0 is the sea above the first section. */
export function getGroundColor(sectionId: number, isDark: boolean): string {
  const color = sectionId === 0 ? SEA_COLOR : getSectionTheme(sectionId).ground;
  return isDark ? color.dark : color.light;
}
