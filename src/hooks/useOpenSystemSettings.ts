import { useAppStores } from './useAppStores';
import { useAsyncAction } from './useAsyncAction';

/** Returns a press handler that opens the app's page in the system settings. */
export function useOpenSystemSettings(): () => void {
  const { lifecycle } = useAppStores().services;
  return useAsyncAction(
    () => lifecycle.openSystemSettings(),
    'Open your phone’s Settings and look for Tilth.',
  ).runAction;
}
