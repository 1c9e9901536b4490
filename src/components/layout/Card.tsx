import {
  Children,
  Fragment,
  isValidElement,
  type ReactElement,
  type ReactNode,
} from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { radiusScale, spacingScale } from '../../theme/metrics';
import { usePalette } from '../../theme/ThemeContext';

interface CardProps {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Card({ style, children }: CardProps): ReactElement {
  const palette = usePalette();
  const colors = {
    backgroundColor: palette.cardSurface,
    borderColor: palette.cardBorder,
    boxShadow: `0 2px 6px ${palette.shadow}`,
  };
  return <View style={[styles.card, colors, style]}>{children}</View>;
}

export function Divider(): ReactElement {
  const palette = usePalette();
  return (
    <View style={[styles.divider, { backgroundColor: palette.cardBorder }]} />
  );
}

/** A card that draws a divider between its children. */
export function RowsCard({ style, children }: CardProps): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card style={[styles.rows, style]}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacingScale.md,
    padding: spacingScale.lg,
    borderWidth: 1,
    borderRadius: radiusScale.card,
  },
  rows: { gap: 0, paddingVertical: spacingScale.xs },
  divider: { height: 1 },
});
