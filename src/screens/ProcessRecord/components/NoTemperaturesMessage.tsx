import type { ReactElement } from 'react';
import { ActionButton } from '../../../components/controls/ActionButton';
import { EmptyListMessage } from '../../../components/states/EmptyListMessage';
import type { Project } from '../../../domain/project/project';
import { useAppNavigation } from '../../../hooks/useAppNavigation';

export function NoTemperaturesMessage({
  project,
}: {
  project: Project;
}): ReactElement {
  const navigation = useAppNavigation();
  if (project.phase === 'finished') {
    return (
      <EmptyListMessage
        icon="clipboard-text-outline"
        title="No temperatures logged"
        message="This batch was harvested without a temperature reading, so it has no days to count."
      >
        <ActionButton
          label="Back to the batch"
          onPress={() => navigation.goBack()}
        />
      </EmptyListMessage>
    );
  }
  return (
    <EmptyListMessage
      icon="clipboard-text-outline"
      title="No temperatures yet"
      message="Log the temperature each day. Tilth counts the days and turns against a USDA, FDA or EPA rule, ready to print."
    >
      <ActionButton
        label="Log Reading"
        icon="thermometer"
        onPress={() =>
          navigation.navigate('LogReading', { projectId: project.id })
        }
      />
    </EmptyListMessage>
  );
}
