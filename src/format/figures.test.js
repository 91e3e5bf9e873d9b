import { planFor } from '@/src/engine/advice';
import { linesFor } from '@/test/lines';
import { formatGain, formatGoalDifference } from './figures';
import { reasonFor } from './sentences';
import { formatTotal } from './units';

test('a total shows kilograms and pounds only when asked', () => {
  expect(formatTotal(1005, 'g')).toBe('1,005 g');
  expect(formatTotal(1005, 'g_kg_lb')).toBe('1,005 g (1.01 kg · 2.22 lb)');
  expect(formatTotal(1_000_000, 'g_kg_lb')).toBe('1,000,000 g (1,000.00 kg · 2,204.62 lb)');
});

test('differences carry their sign', () => {
  expect([4420, 3700, 4000].map((base) => formatGoalDifference(base, 4000))).toEqual([
    '+420 g over goal',
    '−300 g under goal',
    'On goal',
  ]);
  expect([13, -4, 0].map(formatGain)).toEqual(['+13', '−4', '±0']);
});

test.each([
  ['Higher and closer', [{ grams: 1000, compartment: 'FrontOuter' }]],
  ['Lower and closer', [{ grams: 1000, compartment: 'TopPocket' }]],
  [
    'Closer to your back',
    [
      { grams: 900, compartment: 'FrontOuter' },
      { grams: 600, compartment: 'TopPocket', pinned: true },
      { grams: 2000 },
    ],
  ],
  [
    'Lifts a low load',
    [
      { grams: 400, category: 'Apparel' },
      { grams: 900, category: 'SleepSystem', compartment: 'BaseSleeping' },
    ],
  ],
])('a move’s reason can be "%s"', (reason, gear) =>
  expect(reasonFor(planFor(linesFor(gear))[0])).toBe(reason),
);
