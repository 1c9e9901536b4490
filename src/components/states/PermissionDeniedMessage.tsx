import type { ReactElement } from 'react';
import { useAppStores } from '../../hooks/useAppStores';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { ActionButton } from '../controls/ActionButton';
import { InlineMessage } from '../display/InlineMessage';

export function PermissionDeniedMessage({
  text,
}: {
  text: string;
}): ReactElement {
  const { lifecycle } = useAppStores().services;
  const { runAction } = useAsyncAction(
    () => lifecycle.openSystemSettings(),
    'Open your phone’s Settings and look for Tilth.',
  );
  return (
    <InlineMessage status="attention" text={text}>
      <ActionButton
        label="Open Settings"
        emphasis="outlined"
        isCompact
        onPress={runAction}
      />
    </InlineMessage>
  );
}
