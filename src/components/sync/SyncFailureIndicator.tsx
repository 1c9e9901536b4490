import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import {
  type OutboxRecord,
  useRefusalDialog,
} from '../../hooks/dialogs/useRefusalDialog';
import { PressableArea } from '../controls/PressableArea';
import { IndicatorLabel } from './IndicatorLabel';

/** Opens the server's reason for refusing records, with Retry. */
export function SyncFailureIndicator({
  loadRecords,
}: {
  loadRecords: () => Promise<OutboxRecord[]>;
}): ReactElement {
  const openDialog = useRefusalDialog(loadRecords);
  return (
    <PressableArea
      aria-label="Not synced"
      onPress={openDialog}
      style={styles.button}
    >
      <IndicatorLabel
        icon="cloud-alert-outline"
        label="Not synced"
        color="statusProblem"
      />
    </PressableArea>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' },
});
