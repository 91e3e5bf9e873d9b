import { balanceOf } from './balance.js';
import { CATEGORIES } from './categories.js';
import { loadOf, massOf } from './load.js';

function weightClassOf(base, { ultralightMaxGrams, lightweightMaxGrams }) {
  if (base <= ultralightMaxGrams) return 'Ultralight';
  return base <= lightweightMaxGrams ? 'Lightweight' : 'StandardExpedition';
}

/** A pack's headline figures at the start of the trip. The score is null when it weighs nothing. */
export function summaryOf(lines, thresholds) {
  const total = massOf(lines);
  const base = massOf(lines.filter((line) => !line.item.consumable));
  return {
    total,
    base,
    consumable: total - base,
    weightClass: weightClassOf(base, thresholds),
    score: balanceOf(loadOf(lines))?.score ?? null,
  };
}

/** Grams and whole percentages by category. The largest remainders round up, to make 100. */
export function categoryShares(lines) {
  const total = massOf(lines);
  const shares = CATEGORIES.map((category) => {
    const grams = massOf(lines.filter((line) => line.item.category === category));
    return { category, grams, percent: total && Math.floor((100 * grams) / total) };
  });
  if (total === 0) return shares;

  const remainder = ({ grams }) => (100 * grams) % total;
  const missing = 100 - shares.reduce((sum, share) => sum + share.percent, 0);
  const roundedUp = [...shares].sort((a, b) => remainder(b) - remainder(a)).slice(0, missing);
  for (const share of roundedUp) share.percent += 1;
  return shares;
}
