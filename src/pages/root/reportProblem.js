import { askToConfirm, tell } from '@/components/dialogs';
import { showToast } from '@/components/overlays';
import { planner } from '@/src/store/planner';

const CONTENTS = {
  gearItems: 'gear',
  packs: 'packs',
  packEntries: 'pack contents',
  settings: 'settings',
};

const describeDamage = (keys) =>
  `Part of what was saved could not be read and was left out (${keys.map((key) => CONTENTS[key]).join(', ')}). Everything else is here.`;

const REPORTS = {
  saveFailed: () => showToast('Could not save, so the change was undone. Try again', 'error'),
  full: () =>
    showToast(
      'Storage is full, so nothing was changed. Delete packs or gear to make room',
      'error',
    ),
  damaged: ({ keys }) =>
    tell({
      title: 'Some saved data was damaged',
      message: `${describeDamage(keys)} A copy of the damaged text is kept on this device.`,
    }),
  damagedWithoutCopy: ({ keys }) =>
    askToConfirm({
      title: 'Some saved data was damaged',
      message: `${describeDamage(keys)} No copy of the damaged text could be kept, so nothing can be saved until you discard it.`,
      confirm: 'Discard damaged data',
      cancel: 'Not now',
      onConfirm: planner.discardDamaged,
    }),
};

export const reportProblem = (problem) => REPORTS[problem.kind](problem);
