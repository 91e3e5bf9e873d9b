import { balanceOf } from './balance.js';
import { byCompartment } from './compartments.js';
import { loadAfterMove } from './load.js';
import { fits } from './practice.js';

/** What putting a line in each compartment would do. Fit is judged at the start of the trip only. */
export function previewsFor(line, load, stage) {
  const before = balanceOf(load);
  return byCompartment((to) => {
    const here = to === line.entry.compartment;
    const balance = balanceOf(loadAfterMove(load, line, to, stage));
    return {
      here,
      balance,
      gain: before ? balance.score - before.score : 0,
      poorFit: stage === 'start' && !here && !fits(line, to, load),
    };
  });
}
