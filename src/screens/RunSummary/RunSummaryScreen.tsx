import type { StaticScreenProps } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { type ReactElement, useRef } from 'react';
import type { View } from 'react-native';
import { AdviceCard } from '../../components/display/AdviceCard';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ScreenLayout } from '../../components/layout/ScreenLayout';
import { ScrollContent } from '../../components/layout/ScrollContent';
import {
  type FinishedProjectProps,
  HarvestGate,
} from '../../components/states/HarvestGate';
import { LogLoadState } from '../../components/states/LogLoadState';
import { useAppStores } from '../../hooks/useAppStores';
import { SummaryCard } from './components/SummaryCard';
import { SummaryChart } from './components/SummaryChart';

const RunSummary = observer(function RunSummary({
  assessment,
  harvest,
}: FinishedProjectProps): ReactElement {
  const { logs } = useAppStores();
  const { project } = assessment;
  const log = logs.getLog(project.id);
  const isLoaded = log.state.status === 'loaded';
  const cardRef = useRef<View>(null);

  return (
    <ScreenLayout header={<ScreenHeader isModal title="Run Summary" />}>
      <ScrollContent>
        <SummaryCard
          assessment={assessment}
          harvest={harvest}
          captureRef={cardRef}
        >
          <LogLoadState log={log} />
          {isLoaded && (
            <SummaryChart assessment={assessment} entries={log.entries} />
          )}
        </SummaryCard>
        {harvest.note !== undefined && (
          <AdviceCard
            icon="note-text-outline"
            title="Harvest note"
            body={harvest.note}
          />
        )}
      </ScrollContent>
    </ScreenLayout>
  );
});

export function RunSummaryScreen({
  route,
}: StaticScreenProps<{ projectId: string }>): ReactElement {
  return (
    <HarvestGate projectId={route.params.projectId}>
      {(props) => <RunSummary {...props} />}
    </HarvestGate>
  );
}
