const DEFAULT_FONT_SIZE = 16;

const fontScale =
  parseFloat(getComputedStyle(document.documentElement).fontSize) / DEFAULT_FONT_SIZE;

// Follows the browser's font size setting as a phone follows its own.
export const textSize = (points, maxScale) => points * Math.min(fontScale, maxScale);

export const useSystemFontScale = () => fontScale;
