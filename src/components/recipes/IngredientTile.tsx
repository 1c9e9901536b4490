import type { ReactElement } from 'react';
import {
  classifyIngredient,
  type IngredientClass,
} from '../../domain/recipes/describeMix';
import { findPreset, type Ingredient } from '../../domain/recipes/ingredient';
import type { ColorToken } from '../../theme/palettes';
import { IconTile } from '../display/IconTile';

export const INGREDIENT_COLORS: Record<IngredientClass, ColorToken> = {
  green: 'statusOk',
  brown: 'statusAttention',
  inert: 'moistureSeries',
};

export function IngredientTile({
  ingredient,
}: {
  ingredient: Ingredient;
}): ReactElement {
  return (
    <IconTile
      icon={findPreset(ingredient.ingredientId)?.icon ?? 'flask-outline'}
      color={INGREDIENT_COLORS[classifyIngredient(ingredient)]}
    />
  );
}
