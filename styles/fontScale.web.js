const STANDARD_SIZE = 16;

// react-native-web sizes text in pixels, which ignore the browser's text size.
export const FONT_SCALE =
  parseFloat(getComputedStyle(document.documentElement).fontSize) /
  STANDARD_SIZE;
