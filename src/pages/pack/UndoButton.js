import { useStore } from 'zustand';
import { Button } from '@/components/Button';
import { nextUndo } from '@/src/store/moveHistory';
import { planner } from '@/src/store/planner';
import { undoMoves } from '../shared/moves';

export function UndoButton({ lines, stage }) {
  const steps = useStore(planner.history, (history) => history.steps);
  const step = nextUndo(steps, lines);
  return (
    <Button
      kind="bar"
      icon="undo"
      label="Undo"
      testID="undo"
      disabled={!step}
      onPress={() => undoMoves(step, stage)}
    />
  );
}
