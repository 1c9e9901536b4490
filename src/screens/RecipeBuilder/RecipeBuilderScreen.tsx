import type { StaticScreenProps } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { type ReactElement, useState } from 'react';
import { ActionButton } from '../../components/controls/ActionButton';
import { SubmitButton } from '../../components/forms/SubmitButton';
import { TextField } from '../../components/forms/TextField';
import { layoutStyles } from '../../components/layout/layoutStyles';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ScreenLayout } from '../../components/layout/ScreenLayout';
import { MixScrollContent } from '../../components/recipes/MixScrollContent';
import { useIsCompactWidth } from '../../hooks/layout/useIsCompactWidth';
import { RecipeItemsField } from './components/RecipeItemsField';
import { RecipeMenuButton } from './components/RecipeMenuButton';
import { type RecipeBuilderParams, useRecipeForm } from './useRecipeForm';

export const RecipeBuilderScreen = observer(function RecipeBuilderScreen({
  route,
}: StaticScreenProps<RecipeBuilderParams>): ReactElement {
  const { recipeId, isForProjectForm } = route.params;
  const { form, saveAndStartProject } = useRecipeForm(route.params);
  const isCompactWidth = useIsCompactWidth();
  const isNew = recipeId === undefined;
  const [isRenaming, setIsRenaming] = useState(false);
  const { name, items } = form.values;

  return (
    <ScreenLayout
      header={
        <ScreenHeader
          title={isNew ? 'New recipe' : name.trim() || 'Recipe'}
          actions={
            !isNew && (
              <RecipeMenuButton
                recipeId={recipeId}
                form={form}
                onRename={() => setIsRenaming(true)}
              />
            )
          }
        />
      }
      footer={
        <SubmitButton form={form} showsErrorHint label="Save recipe">
          {!isForProjectForm && items.length > 0 && (
            <ActionButton
              label="Start a batch"
              emphasis="tonal"
              onPress={saveAndStartProject}
              style={isCompactWidth && layoutStyles.grow}
            />
          )}
        </SubmitButton>
      }
    >
      <MixScrollContent items={items}>
        {(isNew || isRenaming) && (
          <TextField
            label="Recipe name"
            placeholder="Autumn mix, stable muck…"
            returnKeyType="done"
            autoFocus={isRenaming}
            {...form.getFieldProps('name')}
          />
        )}
        <RecipeItemsField {...form.getFieldProps('items')} />
      </MixScrollContent>
    </ScreenLayout>
  );
});
