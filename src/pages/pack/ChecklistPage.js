import { Button } from '@/components/Button';
import { askToConfirm } from '@/components/dialogs';
import { EmptyState } from '@/components/EmptyState';
import { useListRowHeight } from '@/components/ListRow';
import { RowList } from '@/components/RowList';
import { MARGIN } from '@/components/theme';
import { ChecklistRow } from '@/src/components/checklist/ChecklistRow';
import { PackingProgress } from '@/src/components/checklist/PackingProgress';
import { GroupHeading } from '@/src/components/GroupHeading';
import { LOADING_ORDER } from '@/src/engine/compartments';
import { groupLines, massOf } from '@/src/engine/load';
import { planner } from '@/src/store/planner';
import { openEntry } from '../shared/EntrySheet';
import { addGear } from '../shared/navigation';
import { useLines, useSettings } from '../shared/useRecords';
import { PackScreen, usePack } from './PackScreen';

const HEADING_TO_ROW = 0.62;

function rowsOf(lines, height) {
  const groups = groupLines(lines);
  return LOADING_ORDER.filter((compartment) => groups[compartment].length > 0).flatMap(
    (compartment) => [
      {
        height: Math.round(HEADING_TO_ROW * height),
        compartment,
        grams: massOf(groups[compartment]),
      },
      ...groups[compartment].map((line) => ({ height, line })),
    ],
  );
}

const askToReset = (packId) =>
  askToConfirm({
    title: 'Reset all to ready?',
    message: 'Every tick in this pack will be cleared.',
    confirm: 'Reset',
    onConfirm: () => planner.resetChecklist(packId),
  });

export function ChecklistPage() {
  const { id: packId } = usePack();
  const lines = useLines(packId);
  const { unitMode } = useSettings();
  const rowHeight = useListRowHeight();

  const renderRow = ({ line, compartment, grams, height }) =>
    line ? (
      <ChecklistRow line={line} onSetPacked={planner.setPacked} onMore={openEntry} />
    ) : (
      <GroupHeading
        compartment={compartment}
        grams={grams}
        unitMode={unitMode}
        style={{ height, paddingHorizontal: MARGIN }}
      />
    );

  return (
    <PackScreen>
      {lines.length === 0 ? (
        <EmptyState
          icon="checklist"
          title="Nothing to pack yet"
          message="Gear that you add is listed here in loading order."
        >
          <Button kind="primary" icon="plus" title="Choose gear" onPress={() => addGear(packId)} />
        </EmptyState>
      ) : (
        <>
          <PackingProgress lines={lines} unitMode={unitMode} onReset={() => askToReset(packId)} />
          <RowList rows={rowsOf(lines, rowHeight)} renderRow={renderRow} />
        </>
      )}
    </PackScreen>
  );
}
