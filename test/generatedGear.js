import { CATEGORIES } from '../src/engine/categories.js';
import { COMPARTMENTS } from '../src/engine/compartments.js';

const MATERIALS = ['Titanium', 'Down', 'Merino', 'Nylon', 'Carbon', 'Fleece', 'Canvas'];
const THINGS = [
  'pot',
  'jacket',
  'stake',
  'quilt',
  'socks',
  'lamp',
  'bottle',
  'tarp',
  'gloves',
  'knife',
  'bag',
];

/** A repeatable gear list, mostly light with a few heavy things. */
export function generatedGear(count, seed = 1) {
  let state = seed;
  const random = () => (state = (state * 48271) % 2147483647) / 2147483647;
  const pick = (list) => list[Math.floor(random() * list.length)];
  return Array.from({ length: count }, (_, index) => ({
    name: `${pick(MATERIALS)} ${pick(THINGS)} ${index + 1}`,
    grams: 1 + Math.floor(1200 * random() ** 4),
    category: pick(CATEGORIES),
    compartment: pick(COMPARTMENTS),
    consumable: random() < 0.15,
    notes: random() < 0.3 ? `${pick(MATERIALS)} with a ${pick(THINGS)} sleeve` : '',
  }));
}
