import { afterMoving, anyGear, anyLines, forAll, linesFor } from '@/test/lines';
import { planFor } from './advice.js';
import { balanceOf } from './balance.js';
import { COMPARTMENTS } from './compartments.js';
import { loadOf } from './load.js';
import { fits } from './practice.js';
import { previewsFor } from './preview.js';

const balanceFor = (lines) => balanceOf(loadOf(lines));

// The documented rules, written out again without the engine's table.
function isAllowed(lines, { line, to }) {
  const { category, grams } = line.item;
  const from = line.entry.compartment;
  const isOneOf = (...categories) => categories.includes(category);
  const fitsZone = {
    SpineCore: true,
    BaseSleeping: isOneOf('SleepSystem', 'Apparel', 'Shelter'),
    FrontOuter: line.mass <= 1000,
    TopPocket:
      ((isOneOf('Apparel') && line.mass <= 500) ||
        (isOneOf('Essentials', 'KitchenWater') && line.mass <= 200)) &&
      loadOf(lines).TopPocket + line.mass <= 1500,
  }[to];
  const isQuickAccess =
    isOneOf('Essentials') || (isOneOf('Apparel', 'KitchenWater') && grams <= 500);
  const forbidden = [
    line.entry.pinned,
    from === 'BaseSleeping' && isOneOf('SleepSystem'),
    from === 'BaseSleeping' && to === 'TopPocket',
    from === 'SpineCore' && !isOneOf('Apparel'),
    isQuickAccess &&
      ['FrontOuter', 'TopPocket'].includes(from) &&
      ['SpineCore', 'BaseSleeping'].includes(to),
  ];
  const gain = balanceFor(afterMoving(lines, { line, to }))?.score - balanceFor(lines)?.score;
  return fitsZone && !forbidden.some(Boolean) && gain >= 2;
}

function planByTryingEverything(start) {
  const plan = [];
  let lines = start;
  while (plan.length < 3) {
    const pointsAfter = (move) => balanceFor(afterMoving(lines, move)).points;
    const [best] = start
      .filter((line) => !plan.some((move) => move.line === line))
      .flatMap((line) => COMPARTMENTS.map((to) => ({ line, to })))
      .filter((move) => isAllowed(lines, move))
      .sort((a, b) => pointsAfter(b) - pointsAfter(a));
    if (!best) break;
    plan.push(best);
    lines = afterMoving(lines, best);
  }
  return plan;
}

const briefly = (plan) => plan.map(({ line, to }) => `${line.entry.id} ${to}`);

test('the plan is the best sequence of moves that break no rule', () => {
  const lengths = new Set();
  forAll(anyLines, (lines) => {
    const plan = planFor([...lines].reverse());
    lengths.add(plan.length);
    expect(briefly(plan)).toEqual(briefly(planByTryingEverything(lines)));
  });
  expect(lengths).toEqual(new Set([0, 1, 2, 3]));
});

test('each move raises the shown score by exactly the gain it names', () => {
  forAll(anyLines, (start) => {
    let lines = start;
    for (const move of planFor(start)) {
      const before = balanceFor(lines).score;
      lines = afterMoving(lines, move);
      expect(balanceFor(lines).score).toBe(before + move.gain);
    }
  });
});

test('following suggestions comes to an end', () => {
  forAll(anyLines, (start) => {
    let lines = start;
    // Each move gains 2 or more of at most 93 points.
    for (let step = 0; step < 47 && planFor(lines).length > 0; step += 1)
      lines = afterMoving(lines, planFor(lines)[0]);
    expect(planFor(lines)).toEqual([]);
  });
});

test('a weightless pack gets no suggestion', () => {
  forAll(anyGear, (gear) => {
    expect(planFor(linesFor(gear.map((piece) => ({ ...piece, grams: 0 }))))).toEqual([]);
  });
});

test('the sleeping bag is not sent to the lid, though the score would like it', () => {
  const lines = linesFor([
    { name: 'Pack', grams: 3000 },
    { name: 'Bag', grams: 900, category: 'SleepSystem', compartment: 'BaseSleeping' },
  ]);
  expect(previewsFor(lines[1], loadOf(lines), 'start').TopPocket).toMatchObject({
    gain: 18,
    poorFit: true,
  });
  expect(previewsFor(lines[1], loadOf(lines), 'end').TopPocket.poorFit).toBe(false);
  expect(planFor(lines)).toEqual([]);
});

test.each([
  ['Shelter', 1000, 'FrontOuter', 0],
  ['Apparel', 500, 'TopPocket', 0],
  ['Essentials', 200, 'TopPocket', 0],
  ['KitchenWater', 200, 'TopPocket', 0],
  ['Apparel', 100, 'TopPocket', 1400],
])('%s of %i g is the most that fits %s holding %i g', (category, grams, to, held) => {
  const fitsAt = (weight) =>
    fits(linesFor([{ category, grams: weight }])[0], to, { TopPocket: held });
  expect([fitsAt(grams), fitsAt(grams + 1)]).toEqual([true, false]);
});
