import { ListRow } from '@/components/ListRow';
import { CategoryMark } from './CategoryMark';
import { CATEGORY_NAME } from '@/src/format/labels';
import { joinParts } from '@/src/format/sentences';
import { formatGrams } from '@/src/format/units';

export function GearRow({ item, note, leading, ...row }) {
  const category = CATEGORY_NAME[item.category];
  const grams = formatGrams(item.grams);
  return (
    <ListRow
      label={joinParts([item.name, grams, category, note])}
      leading={leading ?? <CategoryMark category={item.category} />}
      title={item.name}
      detail={joinParts([category, note], ' · ')}
      value={grams}
      {...row}
    />
  );
}
