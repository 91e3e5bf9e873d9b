import * as v from 'valibot';
import { templateByKey, templateLines } from '@/src/engine/templates';
import { copyName } from './copyName';
import { GearItem, Pack, PackEntry, Settings } from './schema';

// Each change takes the records and returns the next ones. A list that it leaves alone keeps its
// identity and is not written. `make` supplies ids and the time.

const has = (list, id) => list.some((record) => record.id === id);
const append = (list, added) => (added.length > 0 ? [...list, ...added] : list);

const revise = (list, schema, fieldsFor) =>
  list.map((record) => {
    const fields = fieldsFor(record);
    return fields ? v.parse(schema, { ...record, ...fields }) : record;
  });

function without(list, matches) {
  const rest = list.filter((record) => !matches(record));
  return rest.length < list.length ? rest : list;
}

function created(schema, fields, make) {
  const now = make.now();
  return v.parse(schema, { ...fields, id: fields.id ?? make.id(), createdAt: now, updatedAt: now });
}

const newEntry = (fields, make) =>
  v.parse(PackEntry, { ...fields, id: make.id(), status: 'ready' });

export function addToPack(records, packId, itemIds, make) {
  if (!has(records.packs, packId)) return records;
  const held = records.packEntries.filter((entry) => entry.packId === packId);
  const heldIds = new Set(held.map((entry) => entry.gearItemId));
  const nextIndex = held.reduce((next, entry) => Math.max(next, entry.sortIndex + 1), 0);
  const entries = records.gearItems
    .filter((item) => itemIds.includes(item.id) && !heldIds.has(item.id))
    .map(({ id: gearItemId, defaultCompartment: compartment }, index) =>
      newEntry(
        { packId, gearItemId, compartment, quantity: 1, sortIndex: nextIndex + index },
        make,
      ),
    );
  return { ...records, packEntries: append(records.packEntries, entries) };
}

export function createItem(records, fields, packId, make) {
  const item = created(GearItem, fields, make);
  return addToPack(
    { ...records, gearItems: [...records.gearItems, item] },
    packId,
    [item.id],
    make,
  );
}

export const updateItem = (records, id, fields, make) => ({
  ...records,
  gearItems: revise(
    records.gearItems,
    GearItem,
    (item) => item.id === id && { ...fields, updatedAt: make.now() },
  ),
});

export const deleteItem = (records, id) => ({
  ...records,
  gearItems: without(records.gearItems, (item) => item.id === id),
  packEntries: without(records.packEntries, (entry) => entry.gearItemId === id),
});

export function createPack(records, fields, make) {
  const pack = created(Pack, fields, make);
  const template = templateByKey(pack.templateKey);
  const lines = template ? templateLines(template) : [];
  const items = lines.map((line) => created(GearItem, line.item, make));
  const entries = lines.map((line, index) =>
    newEntry({ ...line.entry, packId: pack.id, gearItemId: items[index].id }, make),
  );
  return {
    ...records,
    gearItems: append(records.gearItems, items),
    packs: [...records.packs, pack],
    packEntries: append(records.packEntries, entries),
  };
}

export const updatePack = (records, id, fields, make) => ({
  ...records,
  packs: revise(
    records.packs,
    Pack,
    (pack) => pack.id === id && { ...fields, updatedAt: make.now() },
  ),
});

export function duplicatePack(records, id, make) {
  const original = records.packs.find((pack) => pack.id === id);
  if (!original) return records;
  const name = copyName(
    original.name,
    records.packs.map((pack) => pack.name),
  );
  const copy = created(Pack, { ...original, id: make.id(), name }, make);
  const entries = records.packEntries
    .filter((entry) => entry.packId === id)
    .map((entry) => newEntry({ ...entry, packId: copy.id }, make));
  return {
    ...records,
    packs: [...records.packs, copy],
    packEntries: append(records.packEntries, entries),
  };
}

export const deletePack = (records, id) => ({
  ...records,
  packs: without(records.packs, (pack) => pack.id === id),
  packEntries: without(records.packEntries, (entry) => entry.packId === id),
});

/** `fieldsFor` gives an entry's new fields, or nothing to leave it alone. */
export const updateEntries = (records, fieldsFor) => ({
  ...records,
  packEntries: revise(records.packEntries, PackEntry, fieldsFor),
});

export const removeEntry = (records, id) => ({
  ...records,
  packEntries: without(records.packEntries, (entry) => entry.id === id),
});

export const updateSettings = (records, fields) => ({
  ...records,
  settings: v.parse(Settings, { ...records.settings, ...fields }),
});
