import type { StaticScreenProps } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { type ReactElement, useState } from 'react';
import { ActionButton } from '../../components/controls/ActionButton';
import { ChipGroup } from '../../components/controls/ChipGroup';
import { ListRow } from '../../components/controls/ListRow';
import { SwitchRow } from '../../components/controls/SwitchRow';
import { GroupHeading } from '../../components/display/GroupHeading';
import { RowsCard } from '../../components/layout/Card';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ScreenLayout } from '../../components/layout/ScreenLayout';
import { IngredientTile } from '../../components/recipes/IngredientTile';
import { MixScrollContent } from '../../components/recipes/MixScrollContent';
import {
  DEFAULT_MOISTURE_TARGET_PCT,
  MOISTURE_TARGETS_PCT,
  planBalance,
} from '../../domain/recipes/balancePlan';
import {
  describeDryingStep,
  describeRatioStep,
  describeWaterStep,
} from '../../domain/recipes/describeBalanceSteps';
import { describeIngredient } from '../../domain/recipes/describeMix';
import type { Ingredient } from '../../domain/recipes/ingredient';
import { selectDefaultCandidate } from '../../domain/recipes/solver';
import type { RecipeItem } from '../../domain/records/recipeSchemas';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppStores } from '../../hooks/useAppStores';
import { StepResult } from './components/StepResult';

const MOISTURE_TARGET_OPTIONS = MOISTURE_TARGETS_PCT.map((value) => ({
  value,
  label: `${value}%`,
}));

type RecipeBalanceScreenProps = StaticScreenProps<{
  /** The builder's draft. */
  items: RecipeItem[];
  /** The ingredient that the user chose to balance with. */
  candidate?: Ingredient;
}>;

export const RecipeBalanceScreen = observer(function RecipeBalanceScreen({
  route,
}: RecipeBalanceScreenProps): ReactElement {
  const { preferences, recipes } = useAppStores();
  const { format } = preferences;
  const navigation = useAppNavigation();
  const [moistureTargetPct, setMoistureTargetPct] = useState(
    DEFAULT_MOISTURE_TARGET_PCT,
  );
  const [includesDrying, setIncludesDrying] = useState(false);

  // A custom ingredient can be edited in the picker that this screen opens.
  const items = recipes.refreshItems(route.params.items);
  const selection = route.params.candidate ?? selectDefaultCandidate(items);
  const candidate =
    recipes.findCustomIngredient(selection.ingredientId) ?? selection;
  const { ratioStep, waterStep, dryingStep } = planBalance(items, {
    candidate,
    moistureTargetPct,
    unitSystem: format.unitSystem,
  });
  const dryingDescription =
    dryingStep && describeDryingStep(dryingStep, format);
  const { itemsAfter } = includesDrying && dryingStep ? dryingStep : waterStep;
  const hasAdditions = itemsAfter !== items;

  return (
    <ScreenLayout
      header={<ScreenHeader isModal title="Balance it for me" />}
      footer={
        <ActionButton
          label={hasAdditions ? 'Add to recipe' : 'Back to recipe'}
          onPress={() =>
            navigation.popTo(
              'RecipeBuilder',
              { changedItems: itemsAfter },
              { merge: true },
            )
          }
        />
      }
    >
      <MixScrollContent
        items={itemsAfter}
        caption={hasAdditions ? 'After adding' : undefined}
      >
        <GroupHeading title="Balance with" />
        <RowsCard>
          <ListRow
            title={candidate.name}
            detail={describeIngredient(candidate, format)}
            leading={<IngredientTile ingredient={candidate} />}
            onPress={() =>
              navigation.navigate('IngredientPicker', {
                items,
                purpose: 'balance',
              })
            }
          />
          <StepResult {...describeRatioStep(ratioStep, format)} />
        </RowsCard>
        <GroupHeading
          title="Moisture target"
          detail="55% for piles, 70% for worms"
        />
        <ChipGroup
          label="Moisture target"
          options={MOISTURE_TARGET_OPTIONS}
          isStretched
          value={moistureTargetPct}
          onChange={setMoistureTargetPct}
        />
        <RowsCard>
          <StepResult {...describeWaterStep(waterStep, format)} />
          {dryingDescription && (
            <SwitchRow
              title={dryingDescription.title}
              detail={dryingDescription.body}
              value={includesDrying}
              onChange={setIncludesDrying}
            />
          )}
        </RowsCard>
      </MixScrollContent>
    </ScreenLayout>
  );
});
