import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '../../../components/controls/ActionButton';
import { layoutStyles } from '../../../components/layout/layoutStyles';
import { canLogTurn, type Project } from '../../../domain/project/project';
import { useIsCompactWidth } from '../../../hooks/layout/useIsCompactWidth';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useAppStores } from '../../../hooks/useAppStores';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { spacingScale } from '../../../theme/metrics';
import { AddPhotoButton } from './AddPhotoButton';

export function LogActions({ project }: { project: Project }): ReactElement {
  const { feedback, logs } = useAppStores();
  const navigation = useAppNavigation();
  const isCompactWidth = useIsCompactWidth();
  const { runAction: logTurn } = useAsyncAction(async () => {
    feedback.showConfirmation('Turn logged', await logs.addTurn(project.id));
  });

  return (
    <View style={styles.row}>
      <ActionButton
        label="Log Reading"
        icon={isCompactWidth ? undefined : 'thermometer'}
        isCompact={isCompactWidth}
        onPress={() =>
          navigation.navigate('LogReading', { projectId: project.id })
        }
        style={[layoutStyles.grow, layoutStyles.shrink]}
      />
      {canLogTurn(project) && (
        <ActionButton
          label="Log Turn"
          emphasis="tonal"
          isCompact={isCompactWidth}
          onPress={logTurn}
          style={layoutStyles.shrink}
        />
      )}
      <AddPhotoButton projectId={project.id} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacingScale.sm },
});
