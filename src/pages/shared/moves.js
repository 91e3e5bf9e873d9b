import { showToast } from '@/components/overlays';
import { balanceOf } from '@/src/engine/balance';
import { loadOf } from '@/src/engine/load';
import { describeMoved, describeScoreChange, joinParts } from '@/src/format/sentences';
import { planner } from '@/src/store/planner';
import { linesOf } from '@/src/store/selectors';

function balanceNow(packId, stage) {
  const { packEntries, gearItems } = planner.state.getState().records;
  return balanceOf(loadOf(linesOf(packEntries, gearItems, packId), stage));
}

async function reportOnceSaved(text, moves, stage, makeChange) {
  const { packId } = moves[0].line.entry;
  const before = balanceNow(packId, stage);
  const saving = makeChange();
  const after = balanceNow(packId, stage);
  if (!(await saving)) return;
  showToast(joinParts([text, describeScoreChange(before, after)], '. '));
}

/** Makes moves of `{ line, to }` as one undo step, and says what they did to the score. */
export const moveLines = (moves, stage = 'start') =>
  reportOnceSaved(describeMoved(moves), moves, stage, () => planner.move(moves));

export const undoMoves = (step, stage) =>
  reportOnceSaved(`Undone: ${describeMoved(step.moves)}`, step.moves, stage, () =>
    planner.undo(step),
  );
