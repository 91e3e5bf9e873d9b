import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { Button } from '@/components/Button';
import { askToConfirm } from '@/components/dialogs';
import { Screen } from '@/components/Screen';
import { ScrollPage } from '@/components/ScrollPage';
import { Text } from '@/components/Text';
import { formatCount } from '@/src/format/units';
import { planner } from '@/src/store/planner';
import { packCounts } from '@/src/store/selectors';
import { ItemForm } from '../forms/schemas';
import { useForm } from '../forms/useForm';
import { useLeaveGuard } from '../forms/useLeaveGuard';
import { MissingPage } from '../MissingPage';
import { goBack } from '../shared/navigation';
import { useRecord, useRecords } from '../shared/useRecords';
import { ItemFields } from './ItemFields';

function ItemEditor({ item, onDeleting }) {
  const form = useForm(ItemForm, { ...item, grams: String(item.grams) });
  const { isLeaving, leave } = useLeaveGuard(form.isDirty);
  const packCount = useRecords((records) => packCounts(records.packEntries).get(item.id) ?? 0);
  const usage = `Used in ${formatCount(packCount, 'pack')}`;

  const save = () =>
    form.submit(async (fields) => {
      if (await planner.updateItem(item.id, fields)) leave(goBack);
    });

  const askToDelete = () =>
    askToConfirm({
      title: `Delete ${item.name}?`,
      message:
        packCount > 0
          ? `${usage}; it will be removed from ${packCount === 1 ? 'it' : 'them'}`
          : 'It is not in any pack.',
      confirm: 'Delete',
      onConfirm: async () => {
        onDeleting(item);
        if (await planner.deleteItem(item.id)) leave(goBack);
      },
    });

  return (
    <Screen
      title="Edit item"
      onBack={goBack}
      actions={
        <Button
          kind="barPrimary"
          title="Save"
          disabled={form.hasErrors || isLeaving}
          onPress={save}
        />
      }
    >
      <ScrollPage>
        <Text variant="small" tone="muted">
          {packCount > 0
            ? `${usage}. A change here reaches ${packCount === 1 ? 'it' : 'them all'}.`
            : 'Not in any pack yet.'}
        </Text>
        <ItemFields form={form} onSubmit={save} />
        <Button kind="danger" title="Delete item" onPress={askToDelete} />
      </ScrollPage>
    </Screen>
  );
}

export function EditItemPage() {
  const { itemId } = useLocalSearchParams();
  // An item deleted here stays on screen until the editor has closed.
  const [deleted, setDeleted] = useState(null);
  const item = useRecord('gearItems', itemId) ?? deleted;
  return item ? (
    <ItemEditor key={item.id} item={item} onDeleting={setDeleted} />
  ) : (
    <MissingPage what="item" />
  );
}
