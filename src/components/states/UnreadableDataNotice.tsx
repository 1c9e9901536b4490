import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useAppStores } from '../../hooks/useAppStores';
import { InlineMessage } from '../display/InlineMessage';

export const UnreadableDataNotice = observer(
  function UnreadableDataNotice(): ReactElement | null {
    const { database } = useAppStores();
    if (database.unreadableValueCount === 0) {
      return null;
    }
    return (
      <InlineMessage
        status="attention"
        text="Part of your saved data couldn’t be read, so some entries may be missing. Tilth has kept what’s left of it, and includes it when you export."
        action={{
          label: 'Got it',
          onPress: () => database.dismissUnreadableValues(),
        }}
      />
    );
  },
);
