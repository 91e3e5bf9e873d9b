import { memo } from 'react';
import { Button } from '@/components/Button';
import { TickBox } from '@/components/Checkbox';
import { ListRow } from '@/components/ListRow';
import { isPacked } from '@/src/engine/checklist';
import { CATEGORY_NAME } from '@/src/format/labels';
import { nameWithQuantity } from '@/src/format/sentences';
import { formatGrams } from '@/src/format/units';

export const ChecklistRow = memo(function ChecklistRow({ line, onSetPacked, onMore }) {
  const packed = isPacked(line);
  const title = nameWithQuantity(line);
  return (
    <ListRow
      role="checkbox"
      aria-checked={packed}
      label={`${title}, ${formatGrams(line.mass)}`}
      leading={<TickBox checked={packed} />}
      title={title}
      detail={`${packed ? 'Packed' : 'Ready'} · ${CATEGORY_NAME[line.item.category]}`}
      value={formatGrams(line.mass)}
      onPress={() => onSetPacked(line.entry.id, !packed)}
      action={
        <Button
          kind="quiet"
          icon="more"
          label={`More for ${line.item.name}`}
          onPress={() => onMore(line.entry)}
        />
      }
    />
  );
});
