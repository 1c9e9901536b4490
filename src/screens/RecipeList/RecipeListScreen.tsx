import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { FlatList, type ListRenderItem } from 'react-native';
import { ActionButton } from '../../components/controls/ActionButton';
import { IconButton } from '../../components/controls/IconButton';
import { layoutStyles } from '../../components/layout/layoutStyles';
import { TabScreenLayout } from '../../components/layout/TabScreenLayout';
import { EmptyListMessage } from '../../components/states/EmptyListMessage';
import type { RecipeSnapshot } from '../../domain/records/recipeSchemas';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppStores } from '../../hooks/useAppStores';
import { RecipeCard } from './components/RecipeCard';

const INITIAL_CARD_COUNT = 6;

const renderCard: ListRenderItem<RecipeSnapshot> = ({ item }) => (
  <RecipeCard recipe={item} />
);

export const RecipeListScreen = observer(
  function RecipeListScreen(): ReactElement {
    const { savedRecipes } = useAppStores().recipes;
    const navigation = useAppNavigation();
    const openBuilder = (): void => navigation.navigate('RecipeBuilder', {});
    return (
      <TabScreenLayout
        title="Recipes"
        primaryAction={
          <IconButton
            icon="plus"
            label="New recipe"
            emphasis="primary"
            onPress={openBuilder}
          />
        }
      >
        <FlatList
          data={savedRecipes}
          keyExtractor={({ recipeId }) => recipeId}
          renderItem={renderCard}
          initialNumToRender={INITIAL_CARD_COUNT}
          contentContainerStyle={[
            layoutStyles.screenContent,
            layoutStyles.stack,
          ]}
          ListEmptyComponent={
            <EmptyListMessage
              icon="scale-balance"
              title="Get the mix right"
              message="List what you have, by weight or by the bucket. Tilth balances the greens and browns before you build the pile."
            >
              <ActionButton
                label="Build your first recipe"
                onPress={openBuilder}
              />
            </EmptyListMessage>
          }
        />
      </TabScreenLayout>
    );
  },
);
