import type { StaticScreenProps } from '@react-navigation/native';
import { min } from 'd3-array';
import { observer } from 'mobx-react-lite';
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { SwitchRow } from '../../components/controls/SwitchRow';
import { InlineMessage } from '../../components/display/InlineMessage';
import { DecimalField } from '../../components/forms/DecimalField';
import { NoteField } from '../../components/forms/NoteField';
import { SubmitButton } from '../../components/forms/SubmitButton';
import { TextField } from '../../components/forms/TextField';
import { RowsCard } from '../../components/layout/Card';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ScreenLayout } from '../../components/layout/ScreenLayout';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { METHOD_PROFILES } from '../../data/methodProfiles';
import { VOLUME_UNITS } from '../../domain/format/units';
import { describeMethod } from '../../domain/project/describeMethod';
import { canLogTurn, type ProjectInput } from '../../domain/project/project';
import {
  defineProjectForm,
  isOutdoorByDefault,
} from '../../domain/project/projectForm';
import type { RecipeSnapshot } from '../../domain/records/recipeSchemas';
import { useSchemaForm } from '../../hooks/forms/useSchemaForm';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppStores } from '../../hooks/useAppStores';
import type { Method } from '../../types/compost';
import { pickChangedFields } from '../../utils/pickChangedFields';
import { IntervalFields } from './components/IntervalFields';
import { LocationFields } from './components/LocationFields';
import { MethodPicker } from './components/MethodPicker';
import { RecipeField } from './components/RecipeField';
import { StartDateField } from './components/StartDateField';

type ProjectFormScreenProps = StaticScreenProps<{
  /** The project to edit. Without it, the form creates one. */
  projectId?: string;
  /** Initial values for a new project. */
  template?: Partial<ProjectInput>;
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
  const storedAssessment =
    projectId === undefined ? undefined : projects.findAssessment(projectId);
  // Fixed at mount, so that a sync does not alter what counts as unchanged.
  const [initialProject] = useState(storedAssessment?.project ?? template);
  const [isPlacementSelected, setIsPlacementSelected] = useState(
    initialProject?.isOutdoor !== undefined,
  );
  const phase = storedAssessment?.project.phase ?? 'active';
  const firstEventAt = min(
    [
      storedAssessment?.summary.firstEntryAt,
      storedAssessment?.project.phaseChangedAt,
      storedAssessment?.project.filledAt,
    ],
    (timestamp) => timestamp,
  );

  const form = useSchemaForm({
    definition: defineProjectForm(
      { today: time.today, format, firstEventAt },
      initialProject,
    ),
    async onSave(input) {
      if (projectId === undefined) {
        return projects.createProject(input);
      }
      await projects.updateProject(
        projectId,
        pickChangedFields(input, initialProject ?? {}),
      );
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

  const { method } = form.values;
  // A project that is filling is marked full from its detail screen.
  const hasFillingSwitch =
    phase === 'active' &&
    METHOD_PROFILES[method].supportsFilling &&
    !storedAssessment?.project.isFilling;

  function selectMethod(selectedMethod: Method): void {
    const keepsPlacement = isPlacementSelected || form.values.lat !== '';
    form.setValues({
      method: selectedMethod,
      ...(!keepsPlacement && { isOutdoor: isOutdoorByDefault(selectedMethod) }),
    });
  }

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
          isLocked={phase !== 'active'}
          value={method}
          onChange={selectMethod}
        />
        <InlineMessage status="ok" text={describeMethod(method, format)} />
        {hasFillingSwitch && (
          <RowsCard>
            <SwitchRow
              icon="basket-fill"
              title="Still filling"
              detail="Count from the day you mark it full"
              {...form.getFieldProps('isFilling')}
            />
          </RowsCard>
        )}
        <LocationFields
          form={form}
          onPlacementChange={() => setIsPlacementSelected(true)}
        />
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
        <IntervalFields
          form={form}
          hasTurnInterval={canLogTurn({ method, phase })}
        />
        <NoteField {...form.getFieldProps('note')} />
      </ScrollContent>
    </ScreenLayout>
  );
});
