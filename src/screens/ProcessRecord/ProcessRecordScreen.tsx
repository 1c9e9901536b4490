import type { StaticScreenProps } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { type ReactElement, useMemo } from 'react';
import { ActionButton } from '../../components/controls/ActionButton';
import { AdviceCard } from '../../components/display/AdviceCard';
import { Typography } from '../../components/display/Typography';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ScreenLayout } from '../../components/layout/ScreenLayout';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { LogLoadState } from '../../components/states/LogLoadState';
import { ProjectGate } from '../../components/states/ProjectGate';
import { formatCalendarDate } from '../../domain/format/formatDates';
import { RECORD_DISCLAIMER } from '../../domain/processRecord/describeRule';
import { listFindings } from '../../domain/processRecord/findings';
import {
  describeOmissions,
  selectPrintedLog,
} from '../../domain/processRecord/printedLog';
import { buildProcessRecord } from '../../domain/processRecord/processRecord';
import { getProcessRule } from '../../domain/processRecord/processRules';
import type { Project } from '../../domain/project/project';
import { useAppStores } from '../../hooks/useAppStores';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { DayCalendar } from './components/DayCalendar';
import { FindingList } from './components/FindingList';
import { NoTemperaturesMessage } from './components/NoTemperaturesMessage';
import { RecordBanner } from './components/RecordBanner';
import { RecordChart } from './components/RecordChart';
import { RulePicker } from './components/RulePicker';
import { buildRecordDocument } from './pdf/buildRecordDocument';

const ProcessRecordView = observer(function ProcessRecordView({
  project,
}: {
  project: Project;
}): ReactElement {
  const { logs, preferences, services, sharing, time } = useAppStores();
  const { format } = preferences;
  const { processStandard, processSystem } = preferences.settings;
  const log = logs.getLog(project.id);
  const { entries } = log;
  const record = useMemo(
    () =>
      buildProcessRecord(
        entries,
        getProcessRule(processStandard, processSystem),
        project.recipe,
      ),
    [entries, processStandard, processSystem, project.recipe],
  );
  const omissionNotice = useMemo(
    () => describeOmissions(selectPrintedLog(entries, record.days), format),
    [entries, record, format],
  );
  const findings = listFindings(record, format, (date) =>
    formatCalendarDate(date, time.today, format),
  );
  const hasTemperatures = record.readingCount > 0;

  const { runAction: sharePdf, isRunning: isSharing } = useAsyncAction(() => {
    const now = services.clock.getCurrentTime();
    return sharing.shareDocumentAsPdf(
      buildRecordDocument({ project, entries, rule: record.rule, format, now }),
      `process record ${project.name} ${time.today}`,
    );
  }, 'Tilth couldn’t make the PDF. Check that your phone has free space, then try again.');

  return (
    <ScreenLayout
      header={<ScreenHeader title="Process record" />}
      footer={
        hasTemperatures && (
          <ActionButton
            label="Share as PDF"
            icon="export-variant"
            isBusy={isSharing}
            onPress={sharePdf}
          />
        )
      }
    >
      <ScrollContent>
        <LogLoadState log={log} />
        {log.state.status === 'loaded' && !hasTemperatures && (
          <NoTemperaturesMessage project={project} />
        )}
        {hasTemperatures && (
          <>
            <RulePicker rule={record.rule} format={format} />
            <RecordBanner project={project} record={record} />
            {omissionNotice !== undefined && (
              <AdviceCard
                icon="file-document-outline"
                title="The PDF shortens this log"
                body={omissionNotice}
              />
            )}
            <FindingList findings={findings} />
            <DayCalendar
              days={record.days}
              today={time.today}
              format={format}
            />
            <RecordChart
              record={record}
              entries={entries}
              startedAt={project.startedAt}
              format={format}
            />
            <Typography variant="caption" color="mutedText" align="center">
              {RECORD_DISCLAIMER}
            </Typography>
          </>
        )}
      </ScrollContent>
    </ScreenLayout>
  );
});

export function ProcessRecordScreen({
  route,
}: StaticScreenProps<{ projectId: string }>): ReactElement {
  return (
    <ProjectGate projectId={route.params.projectId}>
      {({ project }) => <ProcessRecordView project={project} />}
    </ProjectGate>
  );
}
