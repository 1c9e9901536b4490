import { useRoute } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppStores } from '../../hooks/useAppStores';
import { PressableArea } from '../controls/PressableArea';
import { CountBadge } from '../display/CountBadge';
import { Icon } from '../display/Icon';
import { Typography } from '../display/Typography';

const TABS = [
  { routeName: 'ProjectList', label: 'Batches', icon: 'sprout-outline' },
  {
    routeName: 'Today',
    label: 'Today',
    icon: 'checkbox-marked-circle-outline',
  },
  { routeName: 'RecipeList', label: 'Recipes', icon: 'scale-balance' },
  { routeName: 'Analytics', label: 'Analytics', icon: 'chart-line' },
] as const;

export const TabBar = observer(function TabBar(): ReactElement {
  const { dueTaskCount } = useAppStores().tasks;
  const navigation = useAppNavigation();
  const route = useRoute();
  return (
    <View role="tablist" style={styles.bar}>
      {TABS.map(({ routeName, label, icon }) => {
        const isSelected = route.name === routeName;
        const color = isSelected ? 'primaryAction' : 'mutedText';
        const badgeCount = routeName === 'Today' ? dueTaskCount : 0;
        // Resetting the stack keeps tab switches out of the back history.
        const selectTab = (): void => {
          if (!isSelected) {
            navigation.reset({ routes: [{ name: routeName }] });
          }
        };
        return (
          <PressableArea
            key={routeName}
            role="tab"
            aria-label={
              badgeCount > 0 ? `${label}, ${badgeCount} to do` : label
            }
            aria-selected={isSelected}
            onPress={selectTab}
            style={styles.tab}
          >
            <Icon name={icon} size={26} color={color} />
            <Typography variant="badge" color={color} numberOfLines={1}>
              {label}
            </Typography>
            {badgeCount > 0 && <CountBadge count={badgeCount} />}
          </PressableArea>
        );
      })}
    </View>
  );
});

const styles = StyleSheet.create({
  bar: { flexDirection: 'row' },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
