import type { ReactElement } from 'react';
import { View } from 'react-native';
import { MetricRow } from '../../../../components/display/MetricRow';
import { Typography } from '../../../../components/display/Typography';
import { BannerCard } from '../../../../components/layout/BannerCard';
import { Divider } from '../../../../components/layout/Card';
import { layoutStyles } from '../../../../components/layout/layoutStyles';
import type { DisplayFormat } from '../../../../domain/format/displayFormat';
import { formatNumber } from '../../../../domain/format/formatQuantities';
import type { ImportPreview } from '../../../../domain/import/buildPreview';
import type {
  ConflictResolution,
  ImportPlan,
} from '../../../../domain/import/planImport';

interface PreviewBannerProps {
  fileName: string;
  preview: ImportPreview;
  plan: ImportPlan;
  conflictResolution: ConflictResolution;
  format: DisplayFormat;
}

function getHeadline({
  newReadings,
  updates,
  turnTimes,
  duplicateCount,
  conflictCount,
  earlierStart,
}: ImportPlan): string {
  if (newReadings.length + updates.length + turnTimes.length > 0) {
    return 'Ready to import';
  }
  if (earlierStart) {
    return 'From before this batch';
  }
  if (conflictCount > 0) {
    return 'Some values differ';
  }
  return duplicateCount > 0
    ? 'Nothing new in this file'
    : 'No row could be used';
}

export function PreviewBanner({
  fileName,
  preview,
  plan,
  conflictResolution,
  format,
}: PreviewBannerProps): ReactElement {
  const earlyCount = plan.startChange
    ? 0
    : (plan.earlierStart?.readingCount ?? 0);
  const existingCount =
    plan.duplicateCount +
    (conflictResolution === 'add' ? 0 : plan.conflictCount);
  const metrics = [
    { label: 'To add', value: formatNumber(plan.newReadings.length, format) },
    { label: 'Already here', value: formatNumber(existingCount, format) },
    {
      label: 'Skipped',
      value: formatNumber(preview.skippedRows.length + earlyCount, format),
    },
  ];
  return (
    <BannerCard style={layoutStyles.stack}>
      <View>
        <Typography role="heading" variant="metric">
          {getHeadline(plan)}
        </Typography>
        <Typography color="mutedText" numberOfLines={2}>
          {fileName}
        </Typography>
      </View>
      <Divider />
      <MetricRow metrics={metrics} />
    </BannerCard>
  );
}
