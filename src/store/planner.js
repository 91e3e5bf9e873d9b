import { newId } from '@/src/platform/ids';
import { storage } from '@/src/platform/storage';
import { createPlanner } from './createPlanner';

export const planner = createPlanner({ storage, newId, now: () => new Date().toISOString() });
