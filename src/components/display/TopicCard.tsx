import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacingScale } from '../../theme/metrics';
import type { ColorToken } from '../../theme/palettes';
import type { IconName } from '../../types/icon';
import { Card } from '../layout/Card';
import { layoutStyles } from '../layout/layoutStyles';
import { IconTile } from './IconTile';
import { Typography } from './Typography';

interface TopicCardProps {
  icon: IconName;
  color: ColorToken;
  title: string;
  body: string;
}

/** A heading above a paragraph that is too long for an `AdviceCard`. */
export function TopicCard({
  icon,
  color,
  title,
  body,
}: TopicCardProps): ReactElement {
  return (
    <Card>
      <View style={styles.header}>
        <IconTile icon={icon} color={color} />
        <Typography
          role="heading"
          variant="subheading"
          style={layoutStyles.fill}
        >
          {title}
        </Typography>
      </View>
      <Typography>{body}</Typography>
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacingScale.md },
});
