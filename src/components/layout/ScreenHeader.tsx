import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { spacingScale } from '../../theme/metrics';
import { IconButton } from '../controls/IconButton';
import { Typography } from '../display/Typography';
import { layoutStyles } from './layoutStyles';

interface ScreenHeaderProps {
  title: string;
  /** Shows a close button in place of the back button. */
  isModal?: boolean;
  actions?: ReactNode;
}

export function ScreenHeader({
  title,
  isModal = false,
  actions,
}: ScreenHeaderProps): ReactElement {
  const navigation = useAppNavigation();
  return (
    <View style={styles.header}>
      <IconButton
        icon={isModal ? 'close' : 'chevron-left'}
        label={isModal ? 'Close' : 'Back'}
        onPress={() => navigation.goBack()}
      />
      <Typography
        role="heading"
        variant="heading"
        numberOfLines={2}
        style={layoutStyles.fill}
      >
        {title}
      </Typography>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacingScale.sm,
  },
});
