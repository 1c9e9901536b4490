import { observer } from 'mobx-react-lite';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatWeekdayDate } from '../../domain/format/formatDates';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppStores } from '../../hooks/useAppStores';
import { spacingScale } from '../../theme/metrics';
import { IconButton } from '../controls/IconButton';
import { Typography } from '../display/Typography';
import { layoutStyles } from './layoutStyles';
import { ScreenLayout } from './ScreenLayout';
import { TabBar } from './TabBar';

interface TabScreenLayoutProps {
  title: string;
  primaryAction?: ReactNode;
  children: ReactNode;
}

/** A top-level screen: the date and title above, the tab bar below. */
export const TabScreenLayout = observer(function TabScreenLayout({
  title,
  primaryAction,
  children,
}: TabScreenLayoutProps): ReactElement {
  const { preferences, time } = useAppStores();
  const navigation = useAppNavigation();
  const header = (
    <View style={styles.header}>
      <View style={layoutStyles.fill}>
        <Typography variant="caption" color="mutedText">
          {formatWeekdayDate(time.today, preferences.format)}
        </Typography>
        <Typography role="heading" variant="title">
          {title}
        </Typography>
      </View>
      <IconButton
        icon="cog-outline"
        label="Settings"
        onPress={() => navigation.navigate('Settings')}
      />
      {primaryAction}
    </View>
  );
  return (
    <ScreenLayout header={header} footer={<TabBar />}>
      {children}
    </ScreenLayout>
  );
});

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacingScale.xs,
    paddingHorizontal: spacingScale.lg,
    paddingVertical: spacingScale.sm,
  },
});
