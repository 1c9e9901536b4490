import { greatest } from 'd3-array';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '../../../components/controls/ActionButton';
import { PressableArea } from '../../../components/controls/PressableArea';
import { Typography } from '../../../components/display/Typography';
import { Card } from '../../../components/layout/Card';
import { layoutStyles } from '../../../components/layout/layoutStyles';
import { WrappingRow } from '../../../components/layout/WrappingRow';
import { IngredientTile } from '../../../components/recipes/IngredientTile';
import { VerdictBadge } from '../../../components/recipes/VerdictBadge';
import { SyncIndicator } from '../../../components/sync/SyncIndicator';
import { analyzeMix } from '../../../domain/recipes/analyzeMix';
import {
  describeRecipeSize,
  formatRatio,
} from '../../../domain/recipes/describeMix';
import type { RecipeSnapshot } from '../../../domain/records/recipeSchemas';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useAppStores } from '../../../hooks/useAppStores';
import { spacingScale } from '../../../theme/metrics';
import { CompositionBar } from './CompositionBar';

export const RecipeCard = observer(function RecipeCard({
  recipe,
}: {
  recipe: RecipeSnapshot;
}): ReactElement {
  const { catalog, preferences } = useAppStores();
  const { format } = preferences;
  const navigation = useAppNavigation();
  const { recipeId, name, items } = recipe;
  const record = catalog.findEntity('recipe', recipeId);
  const { ratio, verdict } = analyzeMix(items);
  const heaviestItem = greatest(items, (item) => item.massKg);
  return (
    <Card style={styles.card}>
      <PressableArea
        onPress={() => navigation.navigate('RecipeBuilder', { recipeId })}
        style={layoutStyles.stack}
      >
        <View style={styles.summary}>
          {heaviestItem && <IngredientTile ingredient={heaviestItem} />}
          <View style={layoutStyles.fill}>
            <Typography variant="subheading" numberOfLines={2}>
              {name}
            </Typography>
            <Typography variant="caption" color="mutedText">
              {describeRecipeSize(items, format)}
            </Typography>
          </View>
          {ratio !== undefined && (
            <Typography variant="metric">
              {formatRatio(ratio, format)}
            </Typography>
          )}
        </View>
        <CompositionBar items={items} />
      </PressableArea>
      <WrappingRow isJustified>
        <VerdictBadge verdict={verdict} />
        {record && <SyncIndicator records={[record]} />}
        <ActionButton
          label="Start a batch"
          accessibilityLabel={`Start a batch from ${name}`}
          emphasis="tonal"
          isCompact
          onPress={() =>
            navigation.navigate('ProjectForm', { template: { name, recipe } })
          }
        />
      </WrappingRow>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { padding: spacingScale.md },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacingScale.md },
});
