import { type ReactElement, useTransition } from 'react';
import type { PreviewControls, SampleName } from '../previewControls';

export function PreviewPanel({
  controls,
}: {
  controls: PreviewControls;
}): ReactElement {
  const [isLoading, startTransition] = useTransition();
  const loadSample = (name: SampleName): void =>
    startTransition(() => controls.loadSample(name));
  return (
    <>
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
    </>
  );
}
