export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 32 } as const;
export const RADIUS = { tile: 16, card: 20, pill: 999 } as const;

export const SCREEN_MARGIN = 20;
export const BUTTON_HEIGHT = 54;
/** Height of the lower edge of a raised control; the face moves down by it when pressed. */
export const EDGE_HEIGHT = 4;
export const MIN_TOUCH_SIZE = 44;
