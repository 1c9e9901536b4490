import type { ReactElement } from 'react';
import { useOpenSystemSettings } from '../../hooks/useOpenSystemSettings';
import { ActionButton } from '../controls/ActionButton';
import { InlineMessage } from '../display/InlineMessage';

export function PermissionDeniedMessage({
  text,
}: {
  text: string;
}): ReactElement {
  const openSystemSettings = useOpenSystemSettings();
  return (
    <InlineMessage status="attention" text={text}>
      <ActionButton
        label="Open Settings"
        emphasis="outlined"
        isCompact
        onPress={openSystemSettings}
      />
    </InlineMessage>
  );
}
