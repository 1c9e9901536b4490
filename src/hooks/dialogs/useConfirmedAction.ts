import { useAsyncAction } from '../useAsyncAction';
import { type ConfirmationOptions, useDialogs } from './useDialogs';

/** Returns a press handler that runs `action` once the user confirms. */
export function useConfirmedAction(
  confirmation: ConfirmationOptions,
  action: () => Promise<unknown>,
): () => void {
  const { requestConfirmation } = useDialogs();
  const { runAction } = useAsyncAction(action);

  async function confirmAction(): Promise<void> {
    if (await requestConfirmation(confirmation)) {
      runAction();
    }
  }

  return () => void confirmAction();
}
