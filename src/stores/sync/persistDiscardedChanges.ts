import { compareShallow, reaction, when } from 'mobx';
import { z } from 'zod';
import { DeviceValue } from '../../storage/DeviceValue';
import type { DiscardedChange } from '../../sync/DiscardDetector';
import type { DatabaseStore } from '../DatabaseStore';
import type { SyncStore } from './SyncStore';

const changesSchema = z.array(
  z.object({ kind: z.string(), id: z.string(), name: z.string().optional() }),
);

/**
 * Keeps `sync.discardedChanges` across launches until it is dismissed. After a
 * storage failure, the notice is still shown during the current launch.
 */
export function persistDiscardedChanges(
  sync: SyncStore,
  database: DatabaseStore,
): void {
  const storedChanges = new DeviceValue(
    database.storage,
    'discardedChanges',
    changesSchema,
  );

  async function loadChanges(): Promise<void> {
    const changes = await storedChanges.readValue();
    if (changes) {
      sync.addDiscardedChanges(changes);
    }
  }

  function saveChanges(changes: DiscardedChange[]): Promise<void> {
    return changes.length > 0
      ? storedChanges.writeValue(changes)
      : storedChanges.removeValue();
  }

  // An erasure that a launch completes precedes `loadChanges`.
  database.repository.subscribeToErasure(() => {
    if (!database.isOpen) {
      saveChanges([]).catch(() => undefined);
    }
  });
  when(
    () => database.isOpen,
    () => void loadChanges().catch(() => undefined),
  );
  reaction(
    () => sync.discardedChanges,
    (changes) => void saveChanges(changes).catch(() => undefined),
    { equals: compareShallow },
  );
}
