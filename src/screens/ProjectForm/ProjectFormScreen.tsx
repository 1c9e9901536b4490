import type { StaticScreenProps } from '@react-navigation/native';
import { min } from 'd3-array';
import { observer } from 'mobx-react-lite';
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { InlineMessage } from '../../components/display/InlineMessage';
import { DecimalField } from '../../components/forms/DecimalField';
import { SubmitButton } from '../../components/forms/SubmitButton';
import { TextField } from '../../components/forms/TextField';
import { RowsCard } from '../../components/layout/Card';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ScreenLayout } from '../../components/layout/ScreenLayout';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { VOLUME_UNITS } from '../../domain/format/units';
import { describeMethod } from '../../domain/project/describeMethod';
import { defineProjectForm } from '../../domain/project/projectForm';
import type { RecipeSnapshot } from '../../domain/records/recipeSchemas';
import type { RecordBody } from '../../domain/records/recordKinds';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppStores } from '../../hooks/useAppStores';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { LocationFields } from './components/LocationFields';
import { MethodPicker } from './components/MethodPicker';
import { RecipeField } from './components/RecipeField';
import { StartDateField } from './components/StartDateField';

type ProjectFormScreenProps = StaticScreenProps<{
  /** The project to edit. Without it, the form creates one. */
  projectId?: string;
  /** Initial values for a new project. */
  template?: Partial<RecordBody<'project'>>;
  /** Set by the recipe builder when it returns to this form. */
  createdRecipe?: RecipeSnapshot;
}>;

export const ProjectFormScreen = observer(function ProjectFormScreen({
  route,
}: ProjectFormScreenProps): ReactElement {
  const { projectId, template, createdRecipe } = route.params;
  const { feedback, preferences, projects, time } = useAppStores();
  const { format } = preferences;
  const navigation = useAppNavigation();
  const edited =
    projectId === undefined ? undefined : projects.findAssessment(projectId);
  // Fixed at mount, so that a sync does not alter what counts as unchanged.
  const [initialProject] = useState(edited?.project ?? template);
  const firstEventAt = min(
    [edited?.summary.firstEntryAt, edited?.project.phaseChangedAt],
    (timestamp) => timestamp,
  );

  const form = useSchemaForm({
    definition: defineProjectForm(
      { today: time.today, format, firstEventAt },
      initialProject,
    ),
    async onSave(body) {
      if (projectId === undefined) {
        return projects.createProject(body);
      }
      await projects.updateProject(projectId, body);
      return projectId;
    },
    onSaved(savedProjectId) {
      if (projectId === undefined) {
        feedback.showConfirmation('Batch started');
        navigation.replace('ProjectDetail', { projectId: savedProjectId });
      } else {
        feedback.showConfirmation('Batch updated');
        navigation.goBack();
      }
    },
  });

  const linkRecipe = useEffectEvent((recipe: RecipeSnapshot) =>
    form.setValues({ recipe }),
  );
  useEffect(() => {
    if (createdRecipe) {
      linkRecipe(createdRecipe);
    }
  }, [createdRecipe]);

  return (
    <ScreenLayout
      header={
        <ScreenHeader
          isModal
          title={projectId === undefined ? 'New batch' : 'Edit batch'}
        />
      }
      footer={<SubmitButton form={form} showsErrorHint />}
    >
      <ScrollContent>
        <TextField
          label="Name"
          placeholder="North bay, kitchen bucket…"
          returnKeyType="done"
          {...form.getFieldProps('name')}
        />
        <MethodPicker
          isLocked={edited !== undefined && edited.project.phase !== 'active'}
          {...form.getFieldProps('method')}
        />
        <InlineMessage
          status="ok"
          text={describeMethod(form.values.method, format)}
        />
        <LocationFields form={form} />
        <RowsCard>
          <StartDateField {...form.getFieldProps('startedAt')} />
          <RecipeField {...form.getFieldProps('recipe')} />
        </RowsCard>
        <DecimalField
          label="Volume"
          placeholder="Optional"
          unit={VOLUME_UNITS[format.unitSystem].symbol}
          {...form.getFieldProps('volumeL')}
        />
        <TextField
          label="Note"
          placeholder="Optional"
          multiline
          {...form.getFieldProps('note')}
        />
      </ScrollContent>
    </ScreenLayout>
  );
});
