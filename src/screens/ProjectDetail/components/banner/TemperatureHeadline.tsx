import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { LargeValue } from '../../../../components/display/LargeValue';
import { Typography } from '../../../../components/display/Typography';
import { RangeGauge } from '../../../../components/indicators/RangeGauge';
import { layoutStyles } from '../../../../components/layout/layoutStyles';
import { WrappingRow } from '../../../../components/layout/WrappingRow';
import type { Assessment } from '../../../../domain/assessment/assessProject';
import { getTargets } from '../../../../domain/assessment/conditions';
import { formatCountdown } from '../../../../domain/assessment/countdown';
import {
  formatDegrees,
  formatTemperatureValue,
} from '../../../../domain/format/formatQuantities';
import { TEMPERATURE_UNITS } from '../../../../domain/format/units';
import { useAppStores } from '../../../../hooks/useAppStores';
import { BannerCaption } from './BannerCaption';

interface TemperatureHeadlineProps {
  assessment: Assessment;
  tempC: number;
}

export const TemperatureHeadline = observer(function TemperatureHeadline({
  assessment,
  tempC,
}: TemperatureHeadlineProps): ReactElement {
  const { format } = useAppStores().preferences;
  const { temperatureRangeC } = getTargets(assessment.project);
  return (
    <>
      <WrappingRow isJustified style={styles.headline}>
        <LargeValue
          value={formatTemperatureValue(tempC, format)}
          unit={TEMPERATURE_UNITS[format.temperatureUnit].symbol}
        />
        <Typography variant="subheading" style={layoutStyles.shrink}>
          {formatCountdown(assessment.countdown)}
        </Typography>
      </WrappingRow>
      <BannerCaption assessment={assessment} />
      {temperatureRangeC && (
        <RangeGauge
          value={tempC}
          target={temperatureRangeC}
          formatValue={(value) => formatDegrees(value, format)}
        />
      )}
    </>
  );
});

const styles = StyleSheet.create({
  headline: { alignItems: 'baseline', rowGap: 0 },
});
