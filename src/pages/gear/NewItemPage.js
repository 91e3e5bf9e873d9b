import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { Button } from '@/components/Button';
import { showToast } from '@/components/overlays';
import { Screen } from '@/components/Screen';
import { ScrollPage } from '@/components/ScrollPage';
import { CATEGORIES, USUAL_COMPARTMENT } from '@/src/engine/categories';
import { planner } from '@/src/store/planner';
import { ItemForm } from '../forms/schemas';
import { useForm } from '../forms/useForm';
import { useLeaveGuard } from '../forms/useLeaveGuard';
import { MissingPage } from '../MissingPage';
import { goBack } from '../shared/navigation';
import { useRecord } from '../shared/useRecords';
import { ItemFields } from './ItemFields';

const blankItem = (category) => ({
  name: '',
  grams: '',
  category,
  consumable: false,
  notes: '',
  defaultCompartment: USUAL_COMPARTMENT[category],
});

/** With a `packId`, each new item also goes into that pack. */
export function NewItemPage() {
  const { packId } = useLocalSearchParams();
  const pack = useRecord('packs', packId);
  const form = useForm(ItemForm, blankItem(CATEGORIES[0]));
  const { isLeaving, leave } = useLeaveGuard(form.isDirty);
  const [savedCount, setSavedCount] = useState(0);
  const cannotSave = form.hasErrors || isLeaving;

  if (packId && !pack) return <MissingPage what="pack" />;

  const saveThen = (next) =>
    form.submit(async (fields) => {
      if (!(await planner.createItem(fields, packId))) return;
      showToast(`${fields.name} added`);
      next(fields);
    });

  const save = () => saveThen(() => leave(goBack));

  const saveAndAddAnother = () =>
    saveThen(({ category }) => {
      form.reset(blankItem(category));
      setSavedCount(savedCount + 1);
    });

  return (
    <Screen
      title="New item"
      onBack={goBack}
      actions={<Button kind="barPrimary" title="Save" disabled={cannotSave} onPress={save} />}
      footer={
        <Button title="Save and add another" disabled={cannotSave} onPress={saveAndAddAnother} />
      }
    >
      {/* A new key starts the next item at the top, with the name focused. */}
      <ScrollPage key={savedCount}>
        <ItemFields form={form} isNew onSubmit={save} />
      </ScrollPage>
    </Screen>
  );
}
