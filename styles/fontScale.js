// Phones apply the system's text size to every Text by themselves.
export const FONT_SCALE = 1;
