import type { StaticScreenProps } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { type ReactElement, useState } from 'react';
import { SectionList, StyleSheet, View } from 'react-native';
import { ActionButton } from '../../components/controls/ActionButton';
import { GroupHeading } from '../../components/display/GroupHeading';
import { Typography } from '../../components/display/Typography';
import { SearchField } from '../../components/forms/SearchField';
import { CardSegment } from '../../components/layout/CardSegment';
import { layoutStyles } from '../../components/layout/layoutStyles';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ScreenLayout } from '../../components/layout/ScreenLayout';
import { EmptyListMessage } from '../../components/states/EmptyListMessage';
import type { Ingredient } from '../../domain/recipes/ingredient';
import { findItem } from '../../domain/recipes/recipeItems';
import { searchIngredients } from '../../domain/recipes/searchIngredients';
import type { RecipeItem } from '../../domain/records/recipeSchemas';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppStores } from '../../hooks/useAppStores';
import { spacingScale } from '../../theme/metrics';
import { IngredientRow } from './components/IngredientRow';

type IngredientPickerScreenProps = StaticScreenProps<{
  /** The builder's draft. */
  items: RecipeItem[];
  purpose: 'add' | 'balance';
}>;

export const IngredientPickerScreen = observer(function IngredientPickerScreen({
  route,
}: IngredientPickerScreenProps): ReactElement {
  const { items, purpose } = route.params;
  const { customIngredients } = useAppStores().recipes;
  const navigation = useAppNavigation();
  const [query, setQuery] = useState('');
  const sections = searchIngredients(query, customIngredients).map(
    ({ title, ingredients }) => ({ key: title, data: ingredients }),
  );

  function selectIngredient(ingredient: Ingredient): void {
    if (purpose === 'add') {
      navigation.navigate('RecipeAmount', { items, ingredient });
    } else {
      navigation.popTo('RecipeBalance', { items, candidate: ingredient });
    }
  }

  function openIngredientForm(): void {
    navigation.navigate('IngredientForm', { initialName: query.trim() });
    setQuery('');
  }

  return (
    <ScreenLayout
      header={
        <ScreenHeader
          title={purpose === 'add' ? 'Add ingredient' : 'Balance with'}
        />
      }
      footer={
        <ActionButton
          label="Create your own"
          icon="plus"
          emphasis="tonal"
          onPress={openIngredientForm}
        />
      }
    >
      <SearchField
        placeholder="Leaves, coffee, manure…"
        value={query}
        onChange={setQuery}
        style={styles.search}
      />
      <SectionList
        // Remounting scrolls to the top, where a new custom ingredient is listed.
        key={customIngredients.length}
        sections={sections}
        keyExtractor={({ ingredientId }) => ingredientId}
        keyboardShouldPersistTaps="handled"
        stickySectionHeadersEnabled={false}
        tabIndex={0}
        contentContainerStyle={layoutStyles.screenContent}
        renderSectionHeader={({ section }) => (
          <View style={styles.heading}>
            <GroupHeading title={section.key} />
          </View>
        )}
        renderItem={({ item: ingredient, index, section }) => (
          <CardSegment
            isFirst={index === 0}
            isLast={index === section.data.length - 1}
          >
            <IngredientRow
              ingredient={ingredient}
              existingItem={findItem(items, ingredient)}
              onPress={() => selectIngredient(ingredient)}
            />
          </CardSegment>
        )}
        ListHeaderComponent={
          sections.length === 0 ? null : (
            <Typography variant="caption" color="mutedText">
              Figures are typical values. Real materials vary.
            </Typography>
          )
        }
        ListEmptyComponent={
          <EmptyListMessage
            icon="magnify"
            title="Nothing by that name"
            message="Try another word, or create your own ingredient from its carbon and nitrogen figures."
          />
        }
      />
    </ScreenLayout>
  );
});

const styles = StyleSheet.create({
  search: {
    paddingHorizontal: spacingScale.lg,
    paddingBottom: spacingScale.xs,
  },
  heading: { paddingTop: spacingScale.lg, paddingBottom: spacingScale.sm },
});
