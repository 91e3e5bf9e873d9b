import { useWindowDimensions } from 'react-native';

// A phone scales text by itself, up to each Text's maxFontSizeMultiplier.
export const textSize = (points) => points;

export const useSystemFontScale = () => useWindowDimensions().fontScale;
