import type { FakeServices } from '../../../dev/fakes/createFakeServices';
import { openStores } from '../../helpers/openStores';
import { waitForIdle } from '../../helpers/syncDevices';

/** Keeps the system's scheduled and displayed notifications. */
export async function restartApp({ storage, clock, notifier }: FakeServices) {
  await openStores({ storage, clock, notifier });
  await waitForIdle();
}

export function listDisplayedTitles({ notifier }: FakeServices) {
  return notifier.displayed.map(({ title }) => title);
}
