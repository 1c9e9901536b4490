import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { ActionButton } from '../../../components/controls/ActionButton';
import { Typography } from '../../../components/display/Typography';
import { EmptyListMessage } from '../../../components/states/EmptyListMessage';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useAppStores } from '../../../hooks/useAppStores';

export const FirstUseMessage = observer(function FirstUseMessage({
  onCreate,
}: {
  onCreate: () => void;
}): ReactElement | null {
  const { session, sync } = useAppStores();
  const navigation = useAppNavigation();
  if (sync.firstDownloadRecordCount !== undefined) {
    return null;
  }
  return (
    <EmptyListMessage
      title="From scraps to soil"
      message="Pick how you compost. Tilth tells you when to turn, water or wait."
    >
      <ActionButton label="Start your first batch" onPress={onCreate} />
      {session.status === 'signedOut' && (
        <ActionButton
          label="I already use Tilth on another phone"
          emphasis="link"
          isCompact
          onPress={() => navigation.navigate('SignIn')}
        />
      )}
      <ActionButton
        label="Restore from an export"
        emphasis="link"
        isCompact
        onPress={() => navigation.navigate('Restore')}
      />
      {session.status === 'signedIn' && (
        <Typography variant="caption" color="mutedText" align="center">
          Expecting batches from another phone? Sign in there as{' '}
          {session.owner?.email} too.
        </Typography>
      )}
    </EmptyListMessage>
  );
});
