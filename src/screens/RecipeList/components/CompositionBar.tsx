import { sum } from 'd3-array';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { INGREDIENT_COLORS } from '../../../components/recipes/IngredientTile';
import { classifyIngredient } from '../../../domain/recipes/describeMix';
import type { RecipeItem } from '../../../domain/records/recipeSchemas';
import { radiusScale } from '../../../theme/metrics';
import { usePalette } from '../../../theme/ThemeContext';

/** Shows each item's share of the mass, coloured as a green, a brown or water. */
export function CompositionBar({
  items,
}: {
  items: readonly RecipeItem[];
}): ReactElement {
  const palette = usePalette();
  const totalMassKg = sum(items, (item) => item.massKg);
  return (
    <View aria-hidden style={styles.bar}>
      {items.map((item) => (
        <View
          key={item.ingredientId}
          style={[
            styles.segment,
            {
              flexGrow: item.massKg / totalMassKg,
              backgroundColor:
                palette[INGREDIENT_COLORS[classifyIngredient(item)]],
            },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: 2, height: 6, opacity: 0.8 },
  segment: { minWidth: 6, borderRadius: radiusScale.pill },
});
