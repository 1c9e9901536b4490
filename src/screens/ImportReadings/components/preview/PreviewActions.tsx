import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { ActionButton } from '../../../../components/controls/ActionButton';
import { formatReadingCount } from '../../../../domain/import/describeImport';
import type { ImportPlan } from '../../../../domain/import/planImport';
import { useAppNavigation } from '../../../../hooks/useAppNavigation';
import { useAppStores } from '../../../../hooks/useAppStores';
import { useAsyncAction } from '../../../../hooks/useAsyncAction';
import type { ImportSource } from '../../../../stores/import/ImportStore';
import { SelectFileButton } from '../SelectFileButton';

interface PreviewActionsProps {
  source: ImportSource;
  plan: ImportPlan;
}

export const PreviewActions = observer(function PreviewActions({
  source,
  plan,
}: PreviewActionsProps): ReactElement {
  const { csvImport, preferences } = useAppStores();
  const navigation = useAppNavigation();
  const { runAction, isRunning } = useAsyncAction(async () => {
    await csvImport.saveImport(source, plan);
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  });

  if (plan.newReadings.length === 0) {
    return <SelectFileButton projectId={source.projectId} emphasis="tonal" />;
  }
  const countText = formatReadingCount(
    plan.newReadings.length,
    preferences.format,
  );
  return (
    <ActionButton
      label={isRunning ? `Saving ${countText}…` : `Import ${countText}`}
      icon="file-import-outline"
      isBusy={isRunning}
      onPress={runAction}
    />
  );
});
