import type { StaticScreenProps } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Typography } from '../../components/display/Typography';
import { DecimalField } from '../../components/forms/DecimalField';
import { SubmitButton } from '../../components/forms/SubmitButton';
import { TextField } from '../../components/forms/TextField';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ScreenLayout } from '../../components/layout/ScreenLayout';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { WrappingRow } from '../../components/layout/WrappingRow';
import { formatVolume } from '../../domain/format/formatQuantities';
import { MASS_UNITS } from '../../domain/format/units';
import {
  defineIngredientForm,
  getBucketVolumeL,
} from '../../domain/recipes/ingredientForm';
import { useSchemaForm } from '../../hooks/forms/useSchemaForm';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppStores } from '../../hooks/useAppStores';
import { BasisField } from './components/BasisField';
import { DeleteIngredientButton } from './components/DeleteIngredientButton';

type IngredientFormScreenProps = StaticScreenProps<{
  /** The custom ingredient to edit. Without it, the form creates one. */
  ingredientId?: string;
  initialName?: string;
}>;

export const IngredientFormScreen = observer(function IngredientFormScreen({
  route,
}: IngredientFormScreenProps): ReactElement {
  const { ingredientId, initialName } = route.params;
  const { catalog, feedback, preferences, recipes } = useAppStores();
  const { format } = preferences;
  const navigation = useAppNavigation();
  const isNew = ingredientId === undefined;
  const ingredient = isNew
    ? undefined
    : recipes.findCustomIngredient(ingredientId);
  // Fixed at mount, so that a sync does not alter what counts as unchanged.
  const [initialBody] = useState(
    isNew
      ? { name: initialName }
      : catalog.findEntity('ingredient', ingredientId),
  );

  const definition = defineIngredientForm(format, initialBody);
  const form = useSchemaForm({
    definition,
    onSave(body) {
      // The basis conversion makes this differ from `initialBody` by rounding.
      const untouchedBody = definition.schema.safeParse(
        definition.initialValues,
      ).data;
      return recipes.saveIngredient(body, ingredientId, untouchedBody);
    },
    onSaved() {
      navigation.goBack();
      feedback.showConfirmation('Ingredient saved');
    },
  });

  return (
    <ScreenLayout
      header={
        <ScreenHeader
          isModal
          title={isNew ? 'New ingredient' : 'Edit ingredient'}
        />
      }
      footer={
        <SubmitButton form={form} showsErrorHint>
          {ingredient && (
            <DeleteIngredientButton
              ingredient={ingredient}
              onDeleted={form.discardForm}
            />
          )}
        </SubmitButton>
      }
    >
      <ScrollContent>
        <TextField
          label="Name"
          placeholder="Spent hops, alpaca manure…"
          returnKeyType="done"
          {...form.getFieldProps('name')}
        />
        <WrappingRow style={styles.fieldRow}>
          <DecimalField
            label="Carbon"
            unit="%"
            style={styles.field}
            {...form.getFieldProps('carbonPct')}
          />
          <DecimalField
            label="Nitrogen"
            unit="%"
            style={styles.field}
            {...form.getFieldProps('nitrogenPct')}
          />
        </WrappingRow>
        <DecimalField
          label="Moisture"
          placeholder="Optional"
          unit="%"
          {...form.getFieldProps('moisturePct')}
        />
        {form.values.moisturePct.trim() !== '' && (
          <BasisField {...form.getFieldProps('enteredBasis')} />
        )}
        <DecimalField
          label={`Weight of a ${formatVolume(getBucketVolumeL(format), format)} bucketful`}
          placeholder="Optional"
          unit={MASS_UNITS[format.unitSystem].symbol}
          {...form.getFieldProps('densityKgM3')}
        />
        <Typography variant="caption" color="mutedText">
          {isNew
            ? 'Weigh one bucketful, and you can measure this ingredient by volume.'
            : 'Changes reach every recipe that uses it. Batches keep the figures they started with.'}
        </Typography>
      </ScrollContent>
    </ScreenLayout>
  );
});

const styles = StyleSheet.create({
  fieldRow: { alignItems: 'flex-start' },
  field: { flexGrow: 1, flexBasis: 140 },
});
