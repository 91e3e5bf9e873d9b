import { balanceOf } from './balance.js';
import { COMPARTMENTS } from './compartments.js';
import { loadAfterMove, loadOf } from './load.js';
import { isGoodPractice, PRACTICE } from './practice.js';

/** The move as a suggestion for this load, or null when it is not worth suggesting. */
export function suggestionFor(line, to, load, before = balanceOf(load)) {
  if (!before || !isGoodPractice(line, to, load)) return null;
  const after = balanceOf(loadAfterMove(load, line, to));
  const gain = after.score - before.score;
  return gain >= PRACTICE.smallestGain ? { line, to, gain, before, after } : null;
}

// Strict, so that a full tie stays with the earlier compartment.
function beats(move, best) {
  const lead = move.after.points - best.after.points;
  return lead > 0 || (lead === 0 && move.line.entry.sortIndex < best.line.entry.sortIndex);
}

function bestMove(lines, load) {
  const before = balanceOf(load);
  let best = null;
  for (const line of lines) {
    for (const to of COMPARTMENTS) {
      const move = suggestionFor(line, to, load, before);
      if (move && (!best || beats(move, best))) best = move;
    }
  }
  return best;
}

/** The best move, then the best after that one, each entry at most once. */
export function planFor(lines) {
  const plan = [];
  let load = loadOf(lines);
  let unmoved = lines;
  while (plan.length < PRACTICE.longestPlan) {
    const move = bestMove(unmoved, load);
    if (!move) break;
    plan.push(move);
    load = loadAfterMove(load, move.line, move.to);
    unmoved = unmoved.filter((line) => line !== move.line);
  }
  return plan;
}
