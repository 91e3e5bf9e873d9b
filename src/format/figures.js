import { BAND } from '@/src/engine/balance';
import { formatGrams, formatHundredths } from './units';

const NO_FIGURE = '—';

export const BAND_TEXT = `${BAND.low}–${BAND.high}%`;

export const formatPercent = (percent) => (percent == null ? NO_FIGURE : `${percent}%`);

export const formatTorque = (hundredths) =>
  hundredths == null ? NO_FIGURE : formatHundredths(hundredths);

export function formatGain(gain) {
  if (gain === 0) return '±0';
  return gain > 0 ? `+${gain}` : `−${-gain}`;
}

export function formatGoalDifference(base, goal) {
  if (base === goal) return 'On goal';
  return base > goal
    ? `+${formatGrams(base - goal)} over goal`
    : `−${formatGrams(goal - base)} under goal`;
}
