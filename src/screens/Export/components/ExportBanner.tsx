import type { ReactElement } from 'react';
import { View } from 'react-native';
import { MetricRow } from '../../../components/display/MetricRow';
import { Typography } from '../../../components/display/Typography';
import { BannerCard } from '../../../components/layout/BannerCard';
import { Divider } from '../../../components/layout/Card';
import { layoutStyles } from '../../../components/layout/layoutStyles';
import type { ExportEstimate } from '../../../domain/export/exportEstimate';
import type { DisplayFormat } from '../../../domain/format/displayFormat';
import { formatFileSize } from '../../../domain/format/formatFileSize';
import { formatNumber } from '../../../domain/format/formatQuantities';

interface ExportBannerProps {
  estimate: ExportEstimate;
  format: DisplayFormat;
}

export function ExportBanner({
  estimate,
  format,
}: ExportBannerProps): ReactElement {
  const metrics = [
    { label: 'Batches', value: formatNumber(estimate.projectCount, format) },
    { label: 'Readings', value: formatNumber(estimate.readingCount, format) },
    { label: 'Photos', value: formatNumber(estimate.photoCount, format) },
  ];
  return (
    <BannerCard style={layoutStyles.stack}>
      <View>
        <Typography variant="metric">All your data in one zip</Typography>
        <Typography color="mutedText">
          {estimate.projectCount === 0
            ? 'No batches yet, so just your recipes and settings'
            : `About ${formatFileSize(estimate.zipByteCount, format)}`}
        </Typography>
      </View>
      <Divider />
      <MetricRow metrics={metrics} />
    </BannerCard>
  );
}
