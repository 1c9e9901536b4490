import type { StaticScreenProps } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ActionButton } from '../../components/controls/ActionButton';
import { AdviceCard } from '../../components/display/AdviceCard';
import { GroupHeading } from '../../components/display/GroupHeading';
import { Typography } from '../../components/display/Typography';
import { StatusBadge } from '../../components/indicators/StatusBadge';
import { SheetLayout } from '../../components/layout/SheetLayout';
import { ProjectGate } from '../../components/states/ProjectGate';
import { DIAGNOSIS_TEXT } from '../../data/care/diagnosisText';
import { GUIDANCE_TEXT } from '../../data/guidanceText';
import { STATUS_LABELS } from '../../data/labels';
import type { Assessment } from '../../domain/assessment/assessProject';
import { diagnoseSymptom } from '../../domain/assessment/diagnosis';
import { describeEvidence } from '../../domain/care/describeEvidence';
import { isSymptomOpen, type Symptom } from '../../domain/care/symptoms';
import { localizeTemperatures } from '../../domain/format/formatQuantities';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppStores } from '../../hooks/useAppStores';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { STATUS_COLORS } from '../../theme/palettes';

interface DiagnosisProps {
  assessment: Assessment;
  symptom: Symptom;
}

function DiagnosisAction({
  assessment: { project, conditions },
  symptom: { symptomId, severity },
}: DiagnosisProps): ReactElement {
  const { feedback, logs } = useAppStores();
  const navigation = useAppNavigation();
  const isOpen = isSymptomOpen(conditions.openSymptoms, symptomId);
  const returnToProject = (): void =>
    navigation.popTo('ProjectDetail', { projectId: project.id });

  const { runAction: toggleSymptom, isRunning } = useAsyncAction(async () => {
    const undoAction = await (isOpen
      ? logs.resolveSymptom(project.id, symptomId)
      : logs.addSymptom(project.id, symptomId));
    returnToProject();
    feedback.showConfirmation(
      isOpen ? 'Marked as resolved' : 'Sign logged',
      undoAction,
    );
  });

  return severity === 'ok' ? (
    <ActionButton label="Done" onPress={returnToProject} />
  ) : (
    <ActionButton
      label={isOpen ? 'Mark as resolved' : 'Log this sign'}
      isBusy={isRunning}
      onPress={toggleSymptom}
    />
  );
}

const DiagnosisSheet = observer(function DiagnosisSheet({
  assessment,
  symptom,
}: DiagnosisProps): ReactElement {
  const { preferences, time } = useAppStores();
  const { format } = preferences;
  const { isFireRisk } = assessment.conditions;
  const severity = isFireRisk ? 'problem' : symptom.severity;
  const isNormal = severity === 'ok';
  const warningTitle = isFireRisk ? 'Safety first' : 'Likely cause';
  const diagnosis = diagnoseSymptom(symptom, assessment);
  const { icon, title, body } = GUIDANCE_TEXT[diagnosis.causeId];
  const evidenceText = describeEvidence(
    diagnosis,
    assessment,
    time.now,
    format,
  );

  return (
    <SheetLayout
      title={isNormal ? 'Nothing to fix' : warningTitle}
      subtitle={assessment.project.name}
      headerAction={
        <StatusBadge
          status={severity}
          label={isNormal ? 'Normal' : undefined}
        />
      }
      footer={<DiagnosisAction assessment={assessment} symptom={symptom} />}
    >
      <AdviceCard
        icon={icon}
        color={STATUS_COLORS[severity].text}
        title={title}
        body={localizeTemperatures(body, format)}
      />
      {symptom.severity !== 'ok' && (
        <Typography variant="caption" color="mutedText">
          {[
            evidenceText,
            `Once logged, the sign counts as “${STATUS_LABELS[symptom.severity]}” until you mark it as resolved.`,
          ]
            .filter(Boolean)
            .join(' ')}
        </Typography>
      )}
      {diagnosis.otherCauseIds.length > 0 && (
        <GroupHeading title="If that doesn’t fit" />
      )}
      {diagnosis.otherCauseIds.map((causeId) => (
        <View key={causeId} accessible>
          <Typography variant="label">
            {DIAGNOSIS_TEXT[causeId].title}
          </Typography>
          <Typography variant="caption" color="mutedText">
            {localizeTemperatures(DIAGNOSIS_TEXT[causeId].body, format)}
          </Typography>
        </View>
      ))}
    </SheetLayout>
  );
});

export function SymptomDiagnosisScreen({
  route,
}: StaticScreenProps<{ projectId: string; symptom: Symptom }>): ReactElement {
  const { projectId, symptom } = route.params;
  return (
    <ProjectGate projectId={projectId}>
      {(assessment) => (
        <DiagnosisSheet assessment={assessment} symptom={symptom} />
      )}
    </ProjectGate>
  );
}
