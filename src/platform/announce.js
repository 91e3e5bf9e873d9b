import { AccessibilityInfo } from 'react-native';

export const announce = (text) => AccessibilityInfo.announceForAccessibility(text);

/** For text that has just appeared under `role="status"`, which only browsers read out. */
export const announceStatus = announce;
