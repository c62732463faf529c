export type HapticPattern = "selection" | "success" | "error";

export type Haptics = { playPattern: (pattern: HapticPattern) => void };
