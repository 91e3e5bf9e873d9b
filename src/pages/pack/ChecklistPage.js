import { askToConfirm } from '@/components/dialogs';
import { useListRowHeight } from '@/components/ListRow';
import { RowList } from '@/components/RowList';
import { MARGIN } from '@/components/theme';
import { ChecklistRow } from '@/src/components/checklist/ChecklistRow';
import { PackingProgress } from '@/src/components/checklist/PackingProgress';
import { GroupHeading } from '@/src/components/GroupHeading';
import { LOADING_ORDER } from '@/src/engine/compartments';
import { filledCompartments } from '@/src/engine/load';
import { planner } from '@/src/store/planner';
import { openEntry } from '../shared/EntrySheet';
import { useLines, useSettings } from '../shared/useRecords';
import { NoGear } from './NoGear';
import { PackScreen, usePack } from './PackScreen';

const HEADING_TO_ROW = 0.62;

const rowsOf = (packLines, height) =>
  filledCompartments(packLines, LOADING_ORDER).flatMap(({ compartment, grams, lines }) => [
    { height: Math.round(HEADING_TO_ROW * height), compartment, grams },
    ...lines.map((line) => ({ height, line })),
  ]);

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
        <NoGear
          packId={packId}
          icon="checklist"
          title="Nothing to pack yet"
          message="Gear that you add is listed here in loading order."
        />
      ) : (
        <>
          <PackingProgress lines={lines} unitMode={unitMode} onReset={() => askToReset(packId)} />
          <RowList rows={rowsOf(lines, rowHeight)} renderRow={renderRow} />
        </>
      )}
    </PackScreen>
  );
}
