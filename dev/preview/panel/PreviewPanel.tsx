import { type ReactElement, useTransition } from 'react';
import type { AppServices } from '../../../src/services/AppServices';
import type { FakeReminderServices } from '../../fakes/reminders/createFakeReminderServices';
import type { PreviewControls, SampleName } from '../previewControls';
import { LockScreen } from './surfaces/LockScreen';
import { NotificationList } from './surfaces/NotificationList';

export function PreviewPanel({
  controls,
}: {
  controls: PreviewControls;
}): ReactElement {
  const [isLoading, startTransition] = useTransition();
  const loadSample = (name: SampleName): void =>
    startTransition(() => controls.loadSample(name));
  const { stores } = controls;
  // `createPreviewServices` supplies these fakes.
  const fakes = stores.services as AppServices & FakeReminderServices;
  return (
    <>
      <LockScreen stores={stores} fakes={fakes} />
      <div className="controls">
        <h1>Tilth preview</h1>
        <p>
          The phone app, drawn by react-native-web. Native-only services are
          fakes.
        </p>
        <h2>Sample data</h2>
        <button disabled={isLoading} onClick={() => loadSample('garden')}>
          Load a garden
        </button>
        <button disabled={isLoading} onClick={() => loadSample('farm')}>
          Load a farm (100,000 readings)
        </button>
        <NotificationList stores={stores} fakes={fakes} />
      </div>
    </>
  );
}
