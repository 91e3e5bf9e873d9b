import * as v from 'valibot';
import { CATEGORIES } from '@/src/engine/categories';
import { COMPARTMENTS } from '@/src/engine/compartments';

export const PACK_NAME_LENGTH = 40;
export const QUANTITY = { min: 1, max: 20 };

export const DEFAULT_SETTINGS = {
  unitMode: 'g',
  ultralightMaxGrams: 4500,
  lightweightMaxGrams: 9000,
};

// Counts code points, so that an emoji is not two characters.
const atMost = (length) =>
  v.check(
    (text) => text.length <= length || [...text].length <= length,
    ({ input }) => `Use at most ${length} characters (this has ${[...input].length})`,
  );

const name = (length) => v.pipe(v.string(), v.trim(), v.nonEmpty('Enter a name'), atMost(length));

const gramsBetween = (min, max) =>
  v.pipe(
    v.number(),
    v.minValue(min, () => `Enter at least ${min.toLocaleString('en-US')} g`),
    v.maxValue(max, () => `Enter at most ${max.toLocaleString('en-US')} g`),
    v.integer(),
  );

const id = v.pipe(v.string(), v.nonEmpty());
const compartment = v.picklist(COMPARTMENTS);
const stamped = { id, createdAt: v.string(), updatedAt: v.string() };

// The fields that a hiker edits. Forms and stored records are held to the same rules.
export const itemFields = {
  name: name(60),
  grams: gramsBetween(0, 50_000),
  category: v.picklist(CATEGORIES),
  consumable: v.boolean(),
  notes: v.optional(v.pipe(v.string(), v.trim(), atMost(500)), ''),
  defaultCompartment: compartment,
};
export const packName = name(PACK_NAME_LENGTH);
export const goalGrams = gramsBetween(100, 30_000);
export const thresholdGrams = gramsBetween(1, 50_000);

export const thresholdsInOrder = v.forward(
  v.check(
    (settings) => settings.ultralightMaxGrams < settings.lightweightMaxGrams,
    'Ultralight limit must be below Lightweight',
  ),
  ['ultralightMaxGrams'],
);

// Loose objects keep the fields that this release does not know.
export const GearItem = v.looseObject({ ...stamped, ...itemFields });

export const Pack = v.looseObject({
  ...stamped,
  name: packName,
  templateKey: v.nullish(v.string(), null),
  goalBaseGrams: v.nullish(goalGrams, null),
});

export const PackEntry = v.looseObject({
  id,
  packId: id,
  gearItemId: id,
  compartment,
  quantity: v.pipe(v.number(), v.integer(), v.minValue(QUANTITY.min), v.maxValue(QUANTITY.max)),
  status: v.picklist(['ready', 'packed']),
  sortIndex: v.pipe(v.number(), v.integer()),
  pinned: v.optional(v.boolean()),
});

export const Settings = v.pipe(
  v.looseObject({
    unitMode: v.optional(v.picklist(['g', 'g_kg_lb']), DEFAULT_SETTINGS.unitMode),
    ultralightMaxGrams: v.optional(thresholdGrams, DEFAULT_SETTINGS.ultralightMaxGrams),
    lightweightMaxGrams: v.optional(thresholdGrams, DEFAULT_SETTINGS.lightweightMaxGrams),
  }),
  thresholdsInOrder,
);
