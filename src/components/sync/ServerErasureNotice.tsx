import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useAppStores } from '../../hooks/useAppStores';
import { InlineMessage } from '../display/InlineMessage';

/** Reports a server copy that "Delete all data" has not erased. */
export const ServerErasureNotice = observer(
  function ServerErasureNotice(): ReactElement | null {
    const { erasure } = useAppStores();
    switch (erasure.serverErasure) {
      case 'pending':
        return (
          <InlineMessage
            status="attention"
            text="The copy on the sync server is still to be erased. Keep Tilth installed, and it will finish once you’re online."
          />
        );
      case 'unconfirmed':
        return (
          <InlineMessage
            status="attention"
            text="The sync server may still hold a copy of your data. To erase it, sign in and choose Delete all data again."
            action={{ label: 'Got it', onPress: () => erasure.dismissResult() }}
          />
        );
      default:
        return null;
    }
  },
);
