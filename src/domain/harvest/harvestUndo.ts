import type { Timestamp } from '../../types/compost';
import { HOUR_MS } from '../calendar';
import type { Harvest } from '../project/project';

export const HARVEST_UNDO_HOURS = 24;

export function getUndoDeadline({ enteredAt }: Harvest): Timestamp {
  return enteredAt + HARVEST_UNDO_HOURS * HOUR_MS;
}

export function canUndoHarvest(harvest: Harvest, now: Timestamp): boolean {
  return now <= getUndoDeadline(harvest);
}
