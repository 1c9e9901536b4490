import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconTile } from '../../../components/display/IconTile';
import { Typography } from '../../../components/display/Typography';
import { ScreenHeader } from '../../../components/layout/ScreenHeader';
import { ScreenLayout } from '../../../components/layout/ScreenLayout';
import { ScrollContent } from '../../../components/layout/ScrollContent';
import { useIsCompactHeight } from '../../../hooks/layout/useIsCompactHeight';
import { spacingScale } from '../../../theme/metrics';
import type { IconName } from '../../../types/icon';

interface StepLayoutProps {
  icon: IconName;
  title: string;
  message: string;
  footer?: ReactNode;
  children: ReactNode;
}

/** On a short screen, `title` moves to the header to keep the field above the keyboard. */
export function StepLayout({
  icon,
  title,
  message,
  footer,
  children,
}: StepLayoutProps): ReactElement {
  const isCompactHeight = useIsCompactHeight();
  return (
    <ScreenLayout
      header={
        <ScreenHeader title={isCompactHeight ? title : 'Sign in'} isModal />
      }
      footer={footer}
    >
      <ScrollContent>
        {!isCompactHeight && (
          <View style={styles.heading}>
            <IconTile icon={icon} color="primaryAction" />
            <Typography role="heading" variant="metric">
              {title}
            </Typography>
          </View>
        )}
        <Typography color="mutedText">{message}</Typography>
        {children}
      </ScrollContent>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacingScale.md, marginTop: spacingScale.sm },
});
