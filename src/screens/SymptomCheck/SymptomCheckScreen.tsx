import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ListRow } from '../../components/controls/ListRow';
import { IconTile } from '../../components/display/IconTile';
import { Typography } from '../../components/display/Typography';
import { RowsCard } from '../../components/layout/Card';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ScreenLayout } from '../../components/layout/ScreenLayout';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { ProjectGate } from '../../components/states/ProjectGate';
import { SYMPTOM_LABELS } from '../../data/care/careLabels';
import type { Assessment } from '../../domain/assessment/assessProject';
import { isSymptomOpen, listSymptoms } from '../../domain/care/symptoms';
import { useAppNavigation } from '../../hooks/useAppNavigation';

function SymptomList({ assessment }: { assessment: Assessment }): ReactElement {
  const navigation = useAppNavigation();
  const { project, conditions } = assessment;
  if (project.phase === 'finished') {
    return (
      <Typography color="mutedText">
        This batch is finished, so there is nothing to check.
      </Typography>
    );
  }
  return (
    <>
      <Typography color="mutedText">
        {`Pick what you see or smell in ${project.name}. Some signs are nothing to worry about.`}
      </Typography>
      <RowsCard>
        {listSymptoms(project).map((symptom) => {
          const { icon, label } = SYMPTOM_LABELS[symptom.symptomId];
          return (
            <ListRow
              key={symptom.symptomId}
              leading={<IconTile icon={icon} color={project.method} />}
              title={label}
              detail={
                isSymptomOpen(conditions.openSymptoms, symptom.symptomId)
                  ? 'Logged, not yet resolved'
                  : undefined
              }
              onPress={() =>
                navigation.navigate('SymptomDiagnosis', {
                  projectId: project.id,
                  symptom,
                })
              }
            />
          );
        })}
      </RowsCard>
    </>
  );
}

export function SymptomCheckScreen({
  route,
}: StaticScreenProps<{ projectId: string }>): ReactElement {
  return (
    <ProjectGate projectId={route.params.projectId}>
      {(assessment) => (
        <ScreenLayout header={<ScreenHeader title="What do you notice?" />}>
          <ScrollContent>
            <SymptomList assessment={assessment} />
          </ScrollContent>
        </ScreenLayout>
      )}
    </ProjectGate>
  );
}
