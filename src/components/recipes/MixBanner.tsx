import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatNumber } from '../../domain/format/formatQuantities';
import {
  analyzeMix,
  BALANCED_RATIO_RANGE,
} from '../../domain/recipes/analyzeMix';
import {
  describeVerdict,
  formatMixMass,
  formatMixMoisture,
  VERDICT_LABELS,
} from '../../domain/recipes/describeMix';
import type { RecipeItem } from '../../domain/records/recipeSchemas';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAppStores } from '../../hooks/useAppStores';
import { spacingScale } from '../../theme/metrics';
import { LargeValue } from '../display/LargeValue';
import { Typography } from '../display/Typography';
import { RangeGauge } from '../indicators/RangeGauge';
import { BannerCard } from '../layout/BannerCard';
import { WrappingRow } from '../layout/WrappingRow';
import { VerdictBadge } from './VerdictBadge';

interface MixFigureProps {
  label: string;
  value: string;
}

function MixFigure({ label, value }: MixFigureProps): ReactElement {
  return (
    <View accessible style={styles.figure}>
      <Typography variant="subheading">{value}</Typography>
      <Typography variant="caption" color="mutedText">
        {label}
      </Typography>
    </View>
  );
}

interface MixBannerProps {
  items: readonly RecipeItem[];
  caption?: string;
}

/** The ratio, verdict, mass and moisture of a mix. */
export const MixBanner = observer(function MixBanner({
  items,
  caption = 'Carbon to nitrogen',
}: MixBannerProps): ReactElement {
  const { format } = useAppStores().preferences;
  const mix = analyzeMix(items);
  useAnnouncement(describeVerdict(mix, format));
  return (
    <BannerCard>
      <WrappingRow isJustified>
        <Typography variant="caption" color="mutedText">
          {caption}
        </Typography>
        {mix.ratio !== undefined && <VerdictBadge verdict={mix.verdict} />}
      </WrappingRow>
      <WrappingRow isJustified style={styles.headline}>
        {mix.ratio === undefined ? (
          <Typography variant="heading" style={styles.message}>
            {VERDICT_LABELS[mix.verdict]}
          </Typography>
        ) : (
          <LargeValue value={formatNumber(mix.ratio, format, 1)} unit=":1" />
        )}
        {items.length > 0 && (
          <WrappingRow style={styles.figures}>
            <MixFigure label="Total" value={formatMixMass(mix, format)} />
            <MixFigure
              label="Moisture"
              value={formatMixMoisture(mix, format)}
            />
          </WrappingRow>
        )}
      </WrappingRow>
      <RangeGauge
        value={mix.ratio}
        target={BALANCED_RATIO_RANGE}
        formatValue={String}
      />
    </BannerCard>
  );
});

const styles = StyleSheet.create({
  headline: { alignItems: 'flex-end', columnGap: spacingScale.lg },
  message: { flexShrink: 1 },
  figures: {
    justifyContent: 'flex-end',
    columnGap: spacingScale.lg,
    maxWidth: '100%',
    marginLeft: 'auto',
  },
  figure: { alignItems: 'flex-end' },
});
