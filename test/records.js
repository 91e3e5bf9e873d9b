import { CATEGORIES } from '@/src/engine/categories';
import { COMPARTMENTS } from '@/src/engine/compartments';
import { templateLines } from '@/src/engine/templates';

const STAMPS = { createdAt: '2027-01-01T08:00:00.000Z', updatedAt: '2027-01-01T08:00:00.000Z' };

/**
 * Stored records for one pack. Gear is `{ name, grams }` with any other item or entry fields.
 * The pack's id is `p`, and the nth item's and entry's are `i<n>` and `e<n>`.
 */
export function packRecords(gear, packFields = {}) {
  const filled = gear.map((piece) => ({
    category: 'Shelter',
    compartment: 'SpineCore',
    consumable: false,
    notes: '',
    quantity: 1,
    status: 'ready',
    ...piece,
  }));
  return {
    gearItems: filled.map(({ name, grams, category, consumable, notes, compartment }, index) => ({
      id: `i${index}`,
      name,
      grams,
      category,
      consumable,
      notes,
      defaultCompartment: compartment,
      ...STAMPS,
    })),
    packs: [
      {
        id: 'p',
        name: 'Test pack',
        templateKey: null,
        goalBaseGrams: null,
        ...STAMPS,
        ...packFields,
      },
    ],
    packEntries: filled.map(({ compartment, quantity, status, pinned }, index) => ({
      id: `e${index}`,
      packId: 'p',
      gearItemId: `i${index}`,
      compartment,
      quantity,
      status,
      sortIndex: index,
      ...(pinned && { pinned }),
    })),
  };
}

export const templateGear = (template) =>
  templateLines(template).map(({ item, entry }) => ({ ...item, ...entry }));

/** Stored texts by key. A value that is text already is left as it is. */
export const asTexts = (records) =>
  Object.fromEntries(
    Object.entries(records).map(([key, value]) => [
      key,
      typeof value === 'string' ? value : JSON.stringify(value),
    ]),
  );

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
