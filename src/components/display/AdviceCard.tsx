import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsCompactWidth } from '../../hooks/layout/useIsCompactWidth';
import { spacingScale } from '../../theme/metrics';
import type { ColorToken } from '../../theme/palettes';
import type { IconName } from '../../types/icon';
import { Card } from '../layout/Card';
import { IconTile } from './IconTile';
import { Typography } from './Typography';

interface AdviceCardProps {
  icon: IconName;
  color?: ColorToken;
  title: string;
  body: string;
  /** A short action beside the text. It moves below on a narrow screen. */
  trailing?: ReactNode;
  /** Actions or a footnote, shown below the text. */
  children?: ReactNode;
}

export function AdviceCard({
  icon,
  color,
  title,
  body,
  trailing,
  children,
}: AdviceCardProps): ReactElement {
  const isCompactWidth = useIsCompactWidth();
  return (
    <Card>
      <View style={styles.row}>
        <IconTile icon={icon} color={color} />
        <View accessible style={styles.text}>
          <Typography variant="label">{title}</Typography>
          <Typography variant="caption" color="mutedText">
            {body}
          </Typography>
        </View>
        {trailing && !isCompactWidth ? <View>{trailing}</View> : null}
      </View>
      {isCompactWidth && trailing}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacingScale.md },
  text: { flex: 1, justifyContent: 'center' },
});
