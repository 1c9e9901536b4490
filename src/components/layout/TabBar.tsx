import { useRoute } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppStores } from '../../hooks/useAppStores';
import { useHardwareBack } from '../../hooks/useHardwareBack';
import { PressableArea } from '../controls/PressableArea';
import { Icon } from '../display/Icon';
import { Typography } from '../display/Typography';
import { CountBadge } from '../indicators/CountBadge';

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

type TabName = (typeof TABS)[number]['routeName'];

export const TabBar = observer(function TabBar(): ReactElement {
  const { dueTaskCount } = useAppStores().tasks;
  const navigation = useAppNavigation();
  const route = useRoute();

  // Resetting the stack keeps tab switches out of the back history.
  function selectTab(name: TabName): void {
    if (name !== route.name) {
      navigation.reset({ routes: [{ name }] });
    }
  }

  useHardwareBack(
    route.name === 'ProjectList' ? undefined : () => selectTab('ProjectList'),
  );

  return (
    <View role="tablist" style={styles.bar}>
      {TABS.map(({ routeName, label, icon }) => {
        const isSelected = route.name === routeName;
        const color = isSelected ? 'primaryAction' : 'mutedText';
        const badgeCount = routeName === 'Today' ? dueTaskCount : 0;
        return (
          <PressableArea
            key={routeName}
            role="tab"
            aria-label={
              badgeCount > 0 ? `${label}, ${badgeCount} to do` : label
            }
            aria-selected={isSelected}
            onPress={() => selectTab(routeName)}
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
