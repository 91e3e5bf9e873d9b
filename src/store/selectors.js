import { lineOf } from '@/src/engine/load';

// Records are never mutated, so what is derived from one can be kept for as long as it lives.
function derivedFrom(derive) {
  const cache = new WeakMap();
  return (source) => {
    if (!cache.has(source)) cache.set(source, derive(source));
    return cache.get(source);
  };
}

const itemsById = derivedFrom((gearItems) => new Map(gearItems.map((item) => [item.id, item])));

// An unchanged entry keeps its line, so its chip or row does not render again.
const lastLines = new WeakMap();
function stableLine(entry, item) {
  if (lastLines.get(entry)?.item !== item) lastLines.set(entry, lineOf(entry, item));
  return lastLines.get(entry);
}

export function linesOf(packEntries, gearItems, packId) {
  const items = itemsById(gearItems);
  return packEntries
    .filter((entry) => entry.packId === packId)
    .map((entry) => stableLine(entry, items.get(entry.gearItemId)));
}

/** A Map from item id to the number of packs that hold it. */
export const packCounts = derivedFrom((packEntries) => {
  const counts = new Map();
  for (const { gearItemId } of packEntries)
    counts.set(gearItemId, (counts.get(gearItemId) ?? 0) + 1);
  return counts;
});
