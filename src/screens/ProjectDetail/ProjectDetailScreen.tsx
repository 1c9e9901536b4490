import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ScreenLayout } from '../../components/layout/ScreenLayout';
import { ProjectGate } from '../../components/states/ProjectGate';
import { UnreadableDataNotice } from '../../components/states/UnreadableDataNotice';
import { ProjectSyncIndicator } from '../../components/sync/SyncIndicator';
import { PhaseBanner } from './components/banner/PhaseBanner';
import { CareActions } from './components/care/CareActions';
import { GuidanceCard } from './components/GuidanceCard';
import { LogActions } from './components/LogActions';
import { LogCharts } from './components/LogCharts';
import { PhaseActions } from './components/phases/PhaseActions';
import { PinButton } from './components/PinButton';
import { ProjectAttributes } from './components/ProjectAttributes';
import { ProjectMenuButton } from './components/ProjectMenuButton';
import { ReminderPrompt } from './components/ReminderPrompt';
import { LogTimeline } from './components/timeline/LogTimeline';
import { WeatherCard } from './components/weather/WeatherCard';

export function ProjectDetailScreen({
  route,
}: StaticScreenProps<{ projectId: string }>): ReactElement {
  return (
    <ProjectGate projectId={route.params.projectId}>
      {(assessment) => {
        const { project, summary } = assessment;
        // Without temperatures, the symptom check matters more than the charts.
        const hasTemperatures = summary.peakTemperature !== undefined;
        return (
          <ScreenLayout
            header={
              <ScreenHeader
                title={project.name}
                actions={
                  <>
                    <ProjectSyncIndicator project={project} />
                    <PinButton project={project} />
                    <ProjectMenuButton project={project} />
                  </>
                }
              />
            }
            footer={
              project.phase !== 'finished' && <LogActions project={project} />
            }
          >
            <LogTimeline
              project={project}
              hasProblem={assessment.status === 'problem'}
            >
              <UnreadableDataNotice />
              <PhaseBanner assessment={assessment} />
              {assessment.guidance.map((guidance) => (
                <GuidanceCard
                  key={guidance.id}
                  guidance={guidance}
                  assessment={assessment}
                />
              ))}
              <WeatherCard assessment={assessment} />
              <ReminderPrompt project={project} />
              {!hasTemperatures && <CareActions project={project} />}
              <LogCharts assessment={assessment} />
              {hasTemperatures && <CareActions project={project} />}
              <PhaseActions assessment={assessment} />
              <ProjectAttributes project={project} />
            </LogTimeline>
          </ScreenLayout>
        );
      }}
    </ProjectGate>
  );
}
