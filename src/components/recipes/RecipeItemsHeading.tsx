import type { ReactElement } from 'react';
import { analyzeMix } from '../../domain/recipes/analyzeMix';
import type { RecipeItem } from '../../domain/records/recipeSchemas';
import { GroupHeading } from '../display/GroupHeading';

export function RecipeItemsHeading({
  items,
}: {
  items: readonly RecipeItem[];
}): ReactElement {
  return (
    <GroupHeading
      title="Ingredients"
      detail={
        analyzeMix(items).isEstimate
          ? 'Amounts by volume are estimates'
          : undefined
      }
    />
  );
}
