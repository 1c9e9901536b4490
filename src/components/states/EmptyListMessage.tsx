import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsCompactHeight } from '../../hooks/layout/useIsCompactHeight';
import { radiusScale, spacingScale } from '../../theme/metrics';
import { illustrationColors } from '../../theme/palettes';
import type { IconName } from '../../types/icon';
import { Icon } from '../display/Icon';
import { PileIllustration } from '../display/PileIllustration';
import { Typography } from '../display/Typography';

interface EmptyListMessageProps {
  title: string;
  message: string;
  /** Shown in place of the pile illustration. */
  icon?: IconName;
  /** The buttons that lead out of this state. */
  children?: ReactNode;
}

export function EmptyListMessage({
  title,
  message,
  icon,
  children,
}: EmptyListMessageProps): ReactElement {
  const isCompactHeight = useIsCompactHeight();
  return (
    <View style={[styles.container, !isCompactHeight && styles.padded]}>
      {icon ? (
        <View style={styles.halo}>
          <Icon
            name={icon}
            size={isCompactHeight ? 32 : 44}
            color="primaryAction"
          />
        </View>
      ) : (
        <PileIllustration width={isCompactHeight ? 160 : 264} />
      )}
      <Typography
        role="heading"
        variant={icon ? 'heading' : 'metric'}
        align="center"
      >
        {title}
      </Typography>
      <Typography color="mutedText" align="center">
        {message}
      </Typography>
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacingScale.md,
  },
  padded: { padding: spacingScale.lg },
  halo: {
    padding: spacingScale.xl,
    borderRadius: radiusScale.pill,
    backgroundColor: illustrationColors.halo,
  },
  actions: {
    width: '100%',
    maxWidth: 320,
    gap: spacingScale.sm,
    marginTop: spacingScale.md,
  },
});
