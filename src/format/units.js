const GRAMS_PER_POUND = 453.59237;

export const formatNumber = (whole) => String(whole).replace(/\B(?=(\d{3})+$)/g, ',');

export const formatHundredths = (hundredths) =>
  `${formatNumber(Math.floor(hundredths / 100))}.${String(hundredths % 100).padStart(2, '0')}`;

export const formatGrams = (grams) => `${formatNumber(grams)} g`;

/** "9.81 kg · 21.62 lb", or null when the hiker wants grams only. */
export function formatConversions(grams, unitMode) {
  if (unitMode !== 'g_kg_lb') return null;
  const kilograms = formatHundredths(Math.round(grams / 10));
  const pounds = formatHundredths(Math.round((100 * grams) / GRAMS_PER_POUND));
  return `${kilograms} kg · ${pounds} lb`;
}

export function formatTotal(grams, unitMode) {
  const conversions = formatConversions(grams, unitMode);
  return conversions ? `${formatGrams(grams)} (${conversions})` : formatGrams(grams);
}

export const formatCount = (count, noun) =>
  `${formatNumber(count)} ${noun}${count === 1 ? '' : 's'}`;
