import * as changes from './changes';

/** One function for each thing a hiker can do. Each resolves to whether it was saved. */
export function createActions(commit, make) {
  const updateEntries = (fieldsFor) =>
    commit((records) => changes.updateEntries(records, fieldsFor));
  const updateEntry = (id, fields) => updateEntries((entry) => entry.id === id && fields);

  return {
    createItem: (fields, packId) =>
      commit((records) => changes.createItem(records, fields, packId, make)),
    updateItem: (id, fields) => commit((records) => changes.updateItem(records, id, fields, make)),
    deleteItem: (id) => commit((records) => changes.deleteItem(records, id)),

    /** Resolves to the new pack's id, or to false. */
    async createPack(fields) {
      const id = make.id();
      return (
        (await commit((records) => changes.createPack(records, { ...fields, id }, make))) && id
      );
    },
    updatePack: (id, fields) => commit((records) => changes.updatePack(records, id, fields, make)),
    duplicatePack: (id) => commit((records) => changes.duplicatePack(records, id, make)),
    deletePack: (id) => commit((records) => changes.deletePack(records, id)),

    addToPack: (packId, itemIds) =>
      commit((records) => changes.addToPack(records, packId, itemIds, make)),
    removeEntry: (id) => commit((records) => changes.removeEntry(records, id)),
    setQuantity: (id, quantity) => updateEntry(id, { quantity }),
    setPinned: (id, pinned) => updateEntry(id, { pinned: pinned || undefined }),
    setPacked: (id, packed) => updateEntry(id, { status: packed ? 'packed' : 'ready' }),
    resetChecklist: (packId) =>
      updateEntries((entry) => entry.packId === packId && { status: 'ready' }),
    /** Takes a Map from entry id to compartment. */
    placeEntries: (places) =>
      updateEntries(({ id }) => places.has(id) && { compartment: places.get(id) }),

    updateSettings: (fields) => commit((records) => changes.updateSettings(records, fields)),
  };
}
