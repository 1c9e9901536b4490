import type { ReactElement } from 'react';
import { useOpenSystemSettings } from '../../hooks/useOpenSystemSettings';
import { InlineMessage } from '../display/InlineMessage';

export function PermissionDeniedMessage({
  text,
}: {
  text: string;
}): ReactElement {
  const openSystemSettings = useOpenSystemSettings();
  return (
    <InlineMessage
      status="attention"
      text={text}
      action={{ label: 'Open Settings', onPress: openSystemSettings }}
    />
  );
}
