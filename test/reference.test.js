import { planFor } from '@/src/engine/advice';
import { balanceOf } from '@/src/engine/balance';
import { loadOf } from '@/src/engine/load';
import { formatPercent, formatTorque } from '@/src/format/figures';
import { linesFor } from './lines';
import { referenceLoads, referencePacks } from './reference';

function shownFor(load) {
  const { total, score, warning, cogPercent, torqueHundredths } = balanceOf(load);
  return {
    total,
    score,
    warning,
    cog: formatPercent(cogPercent),
    torque: formatTorque(torqueHundredths),
  };
}

const testWithData = referencePacks.length > 0 ? test : test.skip;

testWithData('real packs give their reference figures and plans', () => {
  for (const { file, items, start, end, plan } of referencePacks) {
    const lines = linesFor(items);
    expect({
      file,
      start: shownFor(loadOf(lines, 'start')),
      end: shownFor(loadOf(lines, 'end')),
      plan: planFor(lines).map(({ line, to, after }) => ({
        name: line.item.name,
        to,
        score: after.score,
      })),
    }).toEqual({ file, start, end, plan });
  }
});

testWithData('loads at the model’s edges give their reference figures', () => {
  for (const { load, ...figures } of referenceLoads) expect(shownFor(load)).toEqual(figures);
});
