import { memo } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { TickBox } from '@/components/Checkbox';
import { askToConfirm } from '@/components/dialogs';
import { EmptyState } from '@/components/EmptyState';
import { ListRow, useListRowHeight } from '@/components/ListRow';
import { Meter } from '@/components/Meter';
import { layout, Row } from '@/components/Row';
import { RowList } from '@/components/RowList';
import { Text } from '@/components/Text';
import { MARGIN, themedStyles } from '@/components/theme';
import { GroupHeading } from '@/src/components/GroupHeading';
import { isPacked, progressOf } from '@/src/engine/checklist';
import { LOADING_ORDER } from '@/src/engine/compartments';
import { groupLines, massOf } from '@/src/engine/load';
import { CATEGORY_NAME } from '@/src/format/labels';
import { nameWithQuantity } from '@/src/format/sentences';
import { formatGrams, formatNumber, formatTotal } from '@/src/format/units';
import { planner } from '@/src/store/planner';
import { openEntry } from '../shared/EntrySheet';
import { addGear } from '../shared/navigation';
import { useLines, useSettings } from '../shared/useRecords';
import { PackScreen, usePack } from './PackScreen';

const ChecklistRow = memo(function ChecklistRow({ line }) {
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
      onPress={() => planner.setPacked(line.entry.id, !packed)}
      action={
        <Button
          kind="quiet"
          icon="more"
          label={`More for ${line.item.name}`}
          onPress={() => openEntry(line.entry)}
        />
      }
    />
  );
});

function rowsOf(lines, height) {
  const groups = groupLines(lines);
  return LOADING_ORDER.filter((compartment) => groups[compartment].length > 0).flatMap(
    (compartment) => [
      {
        height: Math.round(0.62 * height),
        compartment,
        grams: massOf(groups[compartment]),
      },
      ...groups[compartment].map((line) => ({ height, line })),
    ],
  );
}

export function ChecklistPage() {
  const styles = useStyles();
  const { id: packId } = usePack();
  const lines = useLines(packId);
  const { unitMode } = useSettings();
  const rowHeight = useListRowHeight();
  const { total, remaining, percent, packedCount, count } = progressOf(lines);

  const askToReset = () =>
    askToConfirm({
      title: 'Reset all to ready?',
      message: 'Every tick in this pack will be cleared.',
      confirm: 'Reset',
      onConfirm: () => planner.resetChecklist(packId),
    });

  const renderRow = ({ line, compartment, grams, height }) =>
    line ? (
      <ChecklistRow line={line} />
    ) : (
      <GroupHeading
        compartment={compartment}
        grams={grams}
        unitMode={unitMode}
        style={[styles.heading, { height }]}
      />
    );

  if (count === 0) {
    return (
      <PackScreen>
        <EmptyState
          icon="checklist"
          title="Nothing to pack yet"
          message="Gear that you add is listed here in loading order."
        >
          <Button kind="primary" icon="plus" title="Choose gear" onPress={() => addGear(packId)} />
        </EmptyState>
      </PackScreen>
    );
  }
  return (
    <PackScreen>
      <View style={styles.progress}>
        <Row style={layout.spread}>
          <Text variant="title">
            {formatNumber(packedCount)} of {formatNumber(count)} packed
          </Text>
          <Text variant="title" testID="progress">
            {percent}%
          </Text>
        </Row>
        <Meter label="Packed, by weight" percent={percent} />
        <Row style={layout.spread}>
          <View accessible style={layout.shrink}>
            <Text variant="figure" testID="remaining">
              {formatTotal(remaining, unitMode)}
            </Text>
            <Text variant="small" tone="muted">
              remaining of {formatTotal(total, unitMode)}
            </Text>
          </View>
          <Button title="Reset all to ready" disabled={packedCount === 0} onPress={askToReset} />
        </Row>
      </View>
      <RowList rows={rowsOf(lines, rowHeight)} renderRow={renderRow} />
    </PackScreen>
  );
}

const useStyles = themedStyles((colors) => ({
  progress: {
    gap: 6,
    paddingHorizontal: MARGIN,
    paddingVertical: 10,
    borderBottomWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.surface,
  },
  heading: { paddingHorizontal: MARGIN },
}));
