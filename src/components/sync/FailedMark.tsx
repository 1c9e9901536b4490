import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import {
  type OutboxRecord,
  useRefusalDialog,
} from '../../hooks/useRefusalDialog';
import { PressableArea } from '../controls/PressableArea';
import { MarkLabel } from './MarkLabel';

/** Opens the server's reason for refusing records, with Retry. */
export function FailedMark({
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
      <MarkLabel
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
