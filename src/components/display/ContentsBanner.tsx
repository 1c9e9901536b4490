import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { DisplayFormat } from '../../domain/format/displayFormat';
import { formatNumber } from '../../domain/format/formatQuantities';
import { BannerCard } from '../layout/BannerCard';
import { Divider } from '../layout/Card';
import { layoutStyles } from '../layout/layoutStyles';
import { MetricRow } from './MetricRow';
import { Typography } from './Typography';

interface ContentsBannerProps {
  title: string;
  subtitle: string;
  counts: { projectCount: number; readingCount: number; photoCount: number };
  format: DisplayFormat;
}

/** Shows how much an export holds. */
export function ContentsBanner({
  title,
  subtitle,
  counts,
  format,
}: ContentsBannerProps): ReactElement {
  const metrics = [
    { label: 'Batches', value: formatNumber(counts.projectCount, format) },
    { label: 'Readings', value: formatNumber(counts.readingCount, format) },
    { label: 'Photos', value: formatNumber(counts.photoCount, format) },
  ];
  return (
    <BannerCard style={layoutStyles.stack}>
      <View>
        <Typography variant="metric">{title}</Typography>
        <Typography color="mutedText">{subtitle}</Typography>
      </View>
      <Divider />
      <MetricRow metrics={metrics} />
    </BannerCard>
  );
}
