import * as v from 'valibot';
import { parseGrams } from '@/src/format/typedGrams';
import {
  goalGrams,
  itemFields,
  packName,
  thresholdGrams,
  thresholdsInOrder,
} from '@/src/store/schema';

const typed = (gramsSchema) =>
  v.pipe(
    v.string(),
    v.rawTransform(({ dataset, addIssue, NEVER }) => {
      const { grams, problem } = parseGrams(dataset.value);
      if (!problem) return grams;
      addIssue({ message: problem });
      return NEVER;
    }),
    gramsSchema,
  );

export const ItemForm = v.object({ ...itemFields, grams: typed(itemFields.grams) });

export const NewPackForm = v.object({ name: packName, templateKey: v.nullable(v.string()) });

export const RenameForm = v.object({ name: packName });

export const GoalForm = v.object({ goalBaseGrams: typed(goalGrams) });

export const ThresholdsForm = v.pipe(
  v.object({
    ultralightMaxGrams: typed(thresholdGrams),
    lightweightMaxGrams: typed(thresholdGrams),
  }),
  thresholdsInOrder,
);
