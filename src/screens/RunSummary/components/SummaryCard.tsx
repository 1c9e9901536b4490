import { observer } from 'mobx-react-lite';
import type { ReactElement, ReactNode, Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../components/display/Icon';
import { PileIllustration } from '../../../components/display/PileIllustration';
import { Typography } from '../../../components/display/Typography';
import { StarRating } from '../../../components/indicators/StarRating';
import { BannerCard } from '../../../components/layout/BannerCard';
import type { FinishedProjectProps } from '../../../components/states/HarvestGate';
import {
  describePartialHarvests,
  describeRun,
} from '../../../domain/harvest/runSummary';
import { useAppStores } from '../../../hooks/useAppStores';
import { radiusScale, spacingScale } from '../../../theme/metrics';
import { bannerPalette } from '../../../theme/palettes';
import { SummaryMetrics } from './SummaryMetrics';

const MAX_TITLE_SIZE_NAME_LENGTH = 24;

interface SummaryCardProps extends FinishedProjectProps {
  /** Receives the view to capture. It is opaque and has square corners. */
  captureRef: Ref<View>;
  children: ReactNode;
}

export const SummaryCard = observer(function SummaryCard({
  assessment,
  harvest,
  captureRef,
  children,
}: SummaryCardProps): ReactElement {
  const { format } = useAppStores().preferences;
  const { name } = assessment.project;
  const partialHarvestText = describePartialHarvests(assessment, format);
  return (
    <View style={styles.mask}>
      <View ref={captureRef} collapsable={false} style={styles.captured}>
        <BannerCard style={styles.card}>
          <View style={styles.header}>
            <PileIllustration width={140} />
            <Typography
              role="heading"
              variant={
                name.length > MAX_TITLE_SIZE_NAME_LENGTH ? 'heading' : 'title'
              }
              align="center"
              style={styles.name}
            >
              {name}
            </Typography>
            <Typography variant="caption" color="mutedText" align="center">
              {describeRun(assessment, harvest, format)}
            </Typography>
            <StarRating rating={harvest.rating} />
          </View>
          <SummaryMetrics assessment={assessment} harvest={harvest} />
          {partialHarvestText !== undefined && (
            <Typography variant="caption" color="mutedText" align="center">
              {partialHarvestText}
            </Typography>
          )}
          {children}
          <View style={styles.wordmark}>
            <Icon name="sprout" size={18} color="mutedText" />
            <Typography variant="subheading" color="mutedText">
              Tilth
            </Typography>
          </View>
        </BannerCard>
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  mask: { borderRadius: radiusScale.card, overflow: 'hidden' },
  captured: { backgroundColor: bannerPalette.cardSurface },
  card: { gap: spacingScale.md, borderRadius: 0 },
  header: { alignItems: 'center', gap: spacingScale.xs },
  name: { alignSelf: 'stretch' },
  wordmark: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacingScale.xs,
  },
});
