import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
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
  /** Actions or a footnote, shown below the text. */
  children?: ReactNode;
}

export function AdviceCard({
  icon,
  color,
  title,
  body,
  children,
}: AdviceCardProps): ReactElement {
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
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacingScale.md },
  text: { flex: 1, justifyContent: 'center' },
});
