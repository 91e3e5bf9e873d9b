import { createStore } from 'zustand/vanilla';

/** The newest step that can still put something back, as moves of `{ line, to }`. */
export function nextUndo(steps, lines) {
  for (let index = steps.length - 1; index >= 0; index -= 1) {
    const { origins, undone } = steps[index];
    if (undone) continue;
    const moves = lines
      .filter(({ entry }) => origins.has(entry.id) && origins.get(entry.id) !== entry.compartment)
      .map((line) => ({ line, to: origins.get(line.entry.id) }));
    if (moves.length > 0) return { origins, moves };
  }
  return null;
}

/** Moves between compartments, with undo. A step remembers only where its entries were. */
export function createMoveHistory(placeEntries) {
  const history = createStore(() => ({ steps: [] }));

  const place = (moves) => placeEntries(new Map(moves.map(({ line, to }) => [line.entry.id, to])));

  const mark = (origins, undone) =>
    history.setState(({ steps }) => ({
      steps: steps.map((step) => (step.origins === origins ? { origins, undone } : step)),
    }));

  const forget = (origins) =>
    history.setState(({ steps }) => ({ steps: steps.filter((step) => step.origins !== origins) }));

  async function move(moves) {
    const origins = new Map(moves.map(({ line: { entry } }) => [entry.id, entry.compartment]));
    history.setState(({ steps }) => ({ steps: [...steps, { origins, undone: false }] }));
    const saved = await place(moves);
    if (!saved) forget(origins);
    return saved;
  }

  // The step keeps its place until the undo is saved, in case it has to come back.
  async function undo({ origins, moves }) {
    mark(origins, true);
    const saved = await place(moves);
    if (saved) forget(origins);
    else mark(origins, false);
    return saved;
  }

  return { history, move, undo, forgetMoves: () => history.setState({ steps: [] }) };
}
