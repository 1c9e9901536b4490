import { usePreventRemove } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { type ReactElement, useEffect } from 'react';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ScreenLayout } from '../../components/layout/ScreenLayout';
import { useAppStores } from '../../hooks/useAppStores';
import type { RestoreState } from '../../stores/restore/RestoreStore';
import { RestoreActions } from './components/RestoreActions';
import { RestoreIntroduction } from './components/RestoreIntroduction';
import { RestoreFailure, RestoreSuccess } from './components/RestoreOutcome';
import { RestorePreview } from './components/RestorePreview';

function RestoreContent({ state }: { state: RestoreState }): ReactElement {
  switch (state.status) {
    case 'idle':
    case 'reading':
      return <RestoreIntroduction />;
    case 'preview':
    case 'restoring':
      return <RestorePreview summary={state.summary} />;
    case 'restored':
      return <RestoreSuccess summary={state.summary} />;
    case 'refused':
      return (
        <RestoreFailure
          title="This file can’t be restored"
          message={state.message}
        />
      );
    case 'failed':
      return (
        <RestoreFailure
          title="The restore didn’t finish"
          message="Tilth couldn’t save your data. Check that your phone has free space, then try again."
        />
      );
  }
}

export const RestoreScreen = observer(function RestoreScreen(): ReactElement {
  const { feedback, restore } = useAppStores();
  useEffect(() => () => void restore.discardExport(), [restore]);
  usePreventRemove(restore.state.status === 'restoring', () =>
    feedback.showError('Wait for the restore to finish, or cancel it first.'),
  );

  return (
    <ScreenLayout
      header={<ScreenHeader title="Restore" />}
      footer={<RestoreActions />}
    >
      <RestoreContent state={restore.state} />
    </ScreenLayout>
  );
});
