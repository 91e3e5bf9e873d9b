import { planFor } from '@/src/engine/advice';
import fc from 'fast-check';
import { anyGear } from '@/test/lines';
import { memoryStorage, NEW_ITEM, openPlanner, refusing } from '@/test/memoryStorage';
import { packRecords } from '@/test/records';
import { copyName } from './copyName';
import { nextUndo } from './moveHistory';
import { linesOf } from './selectors';

const GEAR = [
  { name: 'Tent', grams: 1200, status: 'packed', quantity: 2 },
  { name: 'Lamp', grams: 90, compartment: 'TopPocket' },
];

async function start(gear = GEAR) {
  const storage = memoryStorage(packRecords(gear));
  const planner = await openPlanner(storage);
  const lines = (packId = 'p') =>
    linesOf(planner.records().packEntries, planner.records().gearItems, packId);
  const undoStep = () => nextUndo(planner.history.getState().steps, lines());
  return { storage, planner, lines, undoStep };
}

test('a template makes items and entries of the hiker’s own', async () => {
  const { planner, lines } = await start([]);
  const id = await planner.createPack({ name: ' Woods ', templateKey: 'woodland-trail' });
  expect(planner.records().packs[1]).toMatchObject({
    id,
    name: 'Woods',
    templateKey: 'woodland-trail',
    goalBaseGrams: null,
  });
  expect(planner.records().gearItems).toHaveLength(28);
  expect(lines(id).find(({ item }) => item.name === 'Food, 1 day')).toMatchObject({
    mass: 2100,
    entry: { quantity: 3, status: 'ready', compartment: 'SpineCore' },
    item: { grams: 700, consumable: true },
  });
});

test('an item goes to its default compartment, and into a pack only once', async () => {
  const { planner, lines } = await start();
  await planner.createItem(NEW_ITEM, 'p');
  await planner.addToPack('p', ['i0', lines()[2].item.id]);
  expect(lines()).toHaveLength(3);
  expect(lines()[2].entry).toMatchObject({ compartment: 'FrontOuter', sortIndex: 2, quantity: 1 });
});

test('deleting an item removes its entries, and deleting a pack keeps its gear', async () => {
  const { planner } = await start();
  await planner.deleteItem('i0');
  expect(planner.records().packEntries.map(({ id }) => id)).toEqual(['e1']);
  await planner.deletePack('p');
  expect(planner.records()).toMatchObject({
    packs: [],
    packEntries: [],
    gearItems: [{ id: 'i1' }],
  });
});

test('a duplicate has entries of its own, all ready', async () => {
  const { planner, lines } = await start();
  const original = lines();
  await planner.duplicatePack('p');
  const copy = lines(planner.records().packs[1].id);
  expect(copy.map(({ entry }) => [entry.status, entry.quantity])).toEqual([
    ['ready', 2],
    ['ready', 1],
  ]);
  await planner.move([{ line: copy[0], to: 'FrontOuter' }]);
  expect(lines()).toEqual(original);
});

test('a copy’s name is new, fits 40 characters and splits no emoji', () => {
  expect(copyName('Alps', ['Alps'])).toBe('Alps copy');
  expect(copyName('Alps copy', ['Alps', 'Alps copy'])).toBe('Alps copy 2');
  expect(copyName('🌲'.repeat(40), [])).toBe(`${'🌲'.repeat(35)} copy`);
});

test('a record that would not open again is never stored', async () => {
  const { planner, storage } = await start();
  expect(() => planner.setQuantity('e0', 21)).toThrow();
  expect(() => planner.updateSettings({ ultralightMaxGrams: 9000 })).toThrow(
    'Ultralight limit must be below Lightweight',
  );
  expect(storage.written).toEqual([]);
});

test('undo puts back only the compartment, step by step', async () => {
  const { planner, lines, undoStep } = await start();
  await planner.move([{ line: lines()[0], to: 'FrontOuter' }]);
  expect(lines()[0].entry).toMatchObject({
    compartment: 'FrontOuter',
    status: 'packed',
    quantity: 2,
  });
  await planner.move([{ line: lines()[0], to: 'TopPocket' }]);
  await planner.setPacked('e0', false);
  await planner.createItem(NEW_ITEM, 'p');

  await planner.undo(undoStep());
  expect(lines()[0].entry.compartment).toBe('FrontOuter');
  await planner.undo(undoStep());
  expect(lines()[0].entry).toMatchObject({ compartment: 'SpineCore', status: 'ready' });
  expect(lines()).toHaveLength(3);
  expect(undoStep()).toBeNull();
});

test('undo skips an entry that has been removed', async () => {
  const { planner, lines, undoStep } = await start();
  await planner.move([{ line: lines()[0], to: 'FrontOuter' }]);
  await planner.move([{ line: lines()[1], to: 'FrontOuter' }]);
  await planner.removeEntry('e1');
  expect(undoStep().moves).toEqual([{ line: lines()[0], to: 'SpineCore' }]);
});

test('a failed move leaves no step, and a failed undo keeps its own', async () => {
  const { planner, storage, lines, undoStep } = await start();
  await planner.move([{ line: lines()[0], to: 'FrontOuter' }]);
  storage.beforeWrite = refusing(() => true);
  await planner.move([{ line: lines()[0], to: 'TopPocket' }]);
  await planner.undo(undoStep());
  expect(planner.history.getState().steps).toHaveLength(1);
  expect(undoStep().moves[0].to).toBe('SpineCore');
});

test('a whole plan is undone exactly, in one step', () =>
  fc.assert(
    fc.asyncProperty(anyGear, async (gear) => {
      const { planner, lines, undoStep } = await start(gear);
      const before = planner.records();
      const plan = planFor(lines());
      fc.pre(plan.length > 0);
      await planner.move(plan);
      expect(planner.records()).not.toEqual(before);
      await planner.undo(undoStep());
      expect(planner.records()).toEqual(before);
    }),
    { numRuns: 100 },
  ));
