import { useRef, useState } from 'react';
import { Checkbox } from '@/components/Checkbox';
import { Choice } from '@/components/Choice';
import { Field } from '@/components/Field';
import { CategoryMark } from '@/src/components/CategoryMark';
import { CATEGORIES, USUAL_COMPARTMENT } from '@/src/engine/categories';
import { COMPARTMENTS } from '@/src/engine/compartments';
import { CATEGORY_NAME, COMPARTMENT_NAME } from '@/src/format/labels';

const CATEGORY_OPTIONS = CATEGORIES.map((value) => ({
  value,
  title: CATEGORY_NAME[value],
  mark: <CategoryMark category={value} />,
}));
const COMPARTMENT_OPTIONS = COMPARTMENTS.map((value) => ({
  value,
  title: COMPARTMENT_NAME[value],
}));

export function ItemFields({ form, isNew, onSubmit }) {
  const gramsRef = useRef(null);
  const [followsCategory, setFollowsCategory] = useState(isNew);
  const { category, consumable, defaultCompartment } = form.values;

  const chooseCategory = (chosen) =>
    form.change({
      category: chosen,
      ...(followsCategory && { defaultCompartment: USUAL_COMPARTMENT[chosen] }),
    });

  function chooseCompartment(chosen) {
    setFollowsCategory(false);
    form.change({ defaultCompartment: chosen });
  }

  return (
    <>
      <Field
        label="Name"
        autoFocus={isNew}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => gramsRef.current.focus()}
        {...form.field('name')}
      />
      <Field
        ref={gramsRef}
        label="Grams"
        inputMode="numeric"
        selectTextOnFocus={!isNew}
        onSubmitEditing={onSubmit}
        {...form.field('grams')}
      />
      <Choice
        label="Category"
        options={CATEGORY_OPTIONS}
        value={category}
        onChange={chooseCategory}
      />
      <Checkbox
        label="Consumable"
        detail="Food, water or fuel. Not part of base weight."
        checked={consumable}
        onChange={(checked) => form.change({ consumable: checked })}
      />
      <Choice
        label="Default compartment"
        options={COMPARTMENT_OPTIONS}
        value={defaultCompartment}
        onChange={chooseCompartment}
      />
      <Field label="Material notes" multiline {...form.field('notes')} />
    </>
  );
}
