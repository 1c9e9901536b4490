import type { StaticScreenProps } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { ActionButton } from '../../components/controls/ActionButton';
import { ChipGroup } from '../../components/controls/ChipGroup';
import { Typography } from '../../components/display/Typography';
import { DecimalField } from '../../components/forms/DecimalField';
import { SubmitButton } from '../../components/forms/SubmitButton';
import { SheetLayout } from '../../components/layout/SheetLayout';
import {
  defineAmountForm,
  describeEstimate,
  listMeasureOptions,
} from '../../domain/recipes/amountForm';
import { describeIngredient } from '../../domain/recipes/describeMix';
import type { Ingredient } from '../../domain/recipes/ingredient';
import { getAmountUnit } from '../../domain/recipes/itemAmounts';
import {
  findItem,
  removeItem,
  upsertItem,
} from '../../domain/recipes/recipeItems';
import type { RecipeItem } from '../../domain/records/recipeSchemas';
import { useSchemaForm } from '../../hooks/forms/useSchemaForm';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppStores } from '../../hooks/useAppStores';

type RecipeAmountScreenProps = StaticScreenProps<{
  /** The builder's draft. */
  items: RecipeItem[];
  ingredient: Ingredient;
}>;

/** Sets the amount of one ingredient, and returns to the builder. */
export const RecipeAmountScreen = observer(function RecipeAmountScreen({
  route,
}: RecipeAmountScreenProps): ReactElement {
  const { items, ingredient } = route.params;
  const { format } = useAppStores().preferences;
  const navigation = useAppNavigation();
  const existingItem = findItem(items, ingredient);

  function returnToBuilder(changedItems: RecipeItem[]): void {
    navigation.popTo('RecipeBuilder', { changedItems }, { merge: true });
  }

  const definition = defineAmountForm(ingredient, format, existingItem);
  const form = useSchemaForm({
    definition,
    onSave: async (item) => upsertItem(items, item),
    onSaved: returnToBuilder,
  });
  const volumeMeasure = form.values.volumeMeasure ?? undefined;
  const massKg = definition.schema.safeParse(form.values).data?.massKg;

  return (
    <SheetLayout
      title={ingredient.name}
      subtitle={describeIngredient(ingredient, format)}
      footer={
        <SubmitButton
          form={form}
          label={existingItem ? 'Update' : 'Add to recipe'}
        >
          {existingItem && (
            <ActionButton
              label="Remove"
              emphasis="tonal"
              onPress={() => returnToBuilder(removeItem(items, ingredient))}
            />
          )}
        </SubmitButton>
      }
    >
      <DecimalField
        label="Amount"
        unit={getAmountUnit({ ...ingredient, volumeMeasure }, format).symbol}
        autoFocus
        selectTextOnFocus
        onSubmitEditing={form.submitForm}
        {...form.getFieldProps('amount')}
      />
      {ingredient.densityKgM3 === undefined ? (
        <Typography variant="caption" color="mutedText">
          This one goes by weight, because Tilth doesn’t know what a bucket of
          it weighs.
        </Typography>
      ) : (
        <ChipGroup
          label="Measure"
          options={listMeasureOptions(format, existingItem)}
          {...form.getFieldProps('volumeMeasure')}
        />
      )}
      {volumeMeasure && (
        <Typography variant="caption" color="mutedText">
          {describeEstimate(volumeMeasure, massKg, format)}
        </Typography>
      )}
    </SheetLayout>
  );
});
