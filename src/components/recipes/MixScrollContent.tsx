import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { RecipeItem } from '../../domain/records/recipeSchemas';
import { useIsCompactHeight } from '../../hooks/layout/useIsCompactHeight';
import { useIsCompactWidth } from '../../hooks/layout/useIsCompactWidth';
import { spacingScale } from '../../theme/metrics';
import { ScrollContent } from '../layout/ScrollContent';
import { MixBanner } from './MixBanner';

interface MixScrollContentProps {
  items: readonly RecipeItem[];
  caption?: string;
  children: ReactNode;
}

/** A screen body below a `MixBanner`, which stays fixed where there is room. */
export function MixScrollContent({
  items,
  caption,
  children,
}: MixScrollContentProps): ReactElement {
  const isCompactHeight = useIsCompactHeight();
  const isCompactWidth = useIsCompactWidth();
  const isBannerFixed = !isCompactHeight && !isCompactWidth;
  const banner = <MixBanner items={items} caption={caption} />;
  return (
    <>
      {isBannerFixed && <View style={styles.fixedBanner}>{banner}</View>}
      <ScrollContent>
        {!isBannerFixed && banner}
        {children}
      </ScrollContent>
    </>
  );
}

const styles = StyleSheet.create({
  fixedBanner: {
    paddingHorizontal: spacingScale.lg,
    paddingTop: spacingScale.xs,
    paddingBottom: spacingScale.sm,
  },
});
