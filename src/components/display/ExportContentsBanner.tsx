import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { DisplayFormat } from '../../domain/format/displayFormat';
import { formatNumber } from '../../domain/format/formatQuantities';
import { pluralizeNoun } from '../../utils/pluralizeNoun';
import { BannerCard } from '../layout/BannerCard';
import { Divider } from '../layout/Card';
import { layoutStyles } from '../layout/layoutStyles';
import { MetricRow } from './MetricRow';
import { Typography } from './Typography';

interface ExportContentsBannerProps {
  title: string;
  subtitle: string;
  counts: { projectCount: number; readingCount: number; photoCount: number };
  format: DisplayFormat;
}

/** Shows how much an export holds. */
export function ExportContentsBanner({
  title,
  subtitle,
  counts: { projectCount, readingCount, photoCount },
  format,
}: ExportContentsBannerProps): ReactElement {
  const metrics = [
    {
      label: pluralizeNoun(projectCount, 'Batch', 'Batches'),
      value: formatNumber(projectCount, format),
    },
    {
      label: pluralizeNoun(readingCount, 'Reading'),
      value: formatNumber(readingCount, format),
    },
    {
      label: pluralizeNoun(photoCount, 'Photo'),
      value: formatNumber(photoCount, format),
    },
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
