import { useIsFocused } from 'expo-router';
import { useMemo, useSyncExternalStore } from 'react';
import { planner } from '@/src/store/planner';
import { linesOf } from '@/src/store/selectors';

const neverChanges = () => () => {};

/** Part of the records. A screen that is out of sight stops listening, and catches up on its return. */
export function useRecords(select) {
  const subscribe = useIsFocused() ? planner.state.subscribe : neverChanges;
  return useSyncExternalStore(subscribe, () => select(planner.state.getState().records));
}

export const useRecord = (list, id) =>
  useRecords((records) => records[list].find((record) => record.id === id));

export const useSettings = () => useRecords((records) => records.settings);

export function useLines(packId) {
  const packEntries = useRecords((records) => records.packEntries);
  const gearItems = useRecords((records) => records.gearItems);
  return useMemo(() => linesOf(packEntries, gearItems, packId), [packEntries, gearItems, packId]);
}
