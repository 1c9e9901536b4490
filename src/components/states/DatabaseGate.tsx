import { observer } from 'mobx-react-lite';
import { type ReactElement, useEffect } from 'react';
import { useAppStores } from '../../hooks/useAppStores';
import { FatalErrorView } from './FatalErrorView';

/** Holds the splash screen, and renders `children` once records are loaded. */
export const DatabaseGate = observer(function DatabaseGate({
  children,
}: {
  children: ReactElement;
}): ReactElement | null {
  const { database, services } = useAppStores();
  const { state } = database;

  useEffect(() => {
    if (state.status !== 'opening') {
      services.lifecycle.hideSplash();
    }
  }, [services, state]);

  if (state.status === 'failed') {
    return (
      <FatalErrorView
        title="Tilth couldn’t open your batches"
        message={state.message}
        onRetry={() => void database.openDatabase()}
      />
    );
  }
  return state.status === 'open' ? children : null;
});
