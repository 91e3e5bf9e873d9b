import { indexGear, searchGear } from './search';

const index = indexGear([
  { name: 'Tent', notes: 'Silnylon, 20D' },
  { name: 'Norrøna shell', notes: '' },
  { name: 'Écharpe', notes: 'Merino' },
]);

test.each([
  ['', ['Écharpe', 'Norrøna shell', 'Tent']],
  ['ECHARPE', ['Écharpe']],
  ['norrona', ['Norrøna shell']],
  ['mérino', ['Écharpe']],
  [' 20d  tent ', ['Tent']],
  ['.*', []],
])('%j finds %j', (query, names) =>
  expect(searchGear(index, query).map((item) => item.name)).toEqual(names),
);
