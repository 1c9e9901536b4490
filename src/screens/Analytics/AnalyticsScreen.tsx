import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { ActionButton } from '../../components/controls/ActionButton';
import { ListRow } from '../../components/controls/ListRow';
import { RowsCard } from '../../components/layout/Card';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { TabScreenLayout } from '../../components/layout/TabScreenLayout';
import { EmptyListMessage } from '../../components/states/EmptyListMessage';
import { rankYields } from '../../domain/analytics/rankYields';
import {
  countProjectsByMethod,
  summarizeProjects,
} from '../../domain/analytics/summarizeProjects';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppStores } from '../../hooks/useAppStores';
import { MethodBarChart } from './components/MethodBarChart';
import { TotalsBanner } from './components/TotalsBanner';
import { YieldRankingCard } from './components/YieldRankingCard';

export const AnalyticsScreen = observer(
  function AnalyticsScreen(): ReactElement {
    const { preferences, projects } = useAppStores();
    const navigation = useAppNavigation();
    const { assessments } = projects;
    const { format } = preferences;
    return (
      <TabScreenLayout title="Analytics">
        <ScrollContent>
          {assessments.length === 0 ? (
            <EmptyListMessage
              icon="chart-line"
              title="Nothing to count yet"
              message="Start a batch, and Tilth adds up how much compost you make, how long it takes and which batches do best."
            >
              <ActionButton
                label="Start a batch"
                onPress={() => navigation.navigate('ProjectForm', {})}
              />
            </EmptyListMessage>
          ) : (
            <>
              <TotalsBanner
                statistics={summarizeProjects(assessments)}
                format={format}
              />
              <MethodBarChart counts={countProjectsByMethod(assessments)} />
              <RowsCard>
                <ListRow
                  icon="compare-horizontal"
                  title="Compare batches"
                  onPress={() => navigation.navigate('Compare', {})}
                />
              </RowsCard>
              <YieldRankingCard {...rankYields(assessments)} format={format} />
            </>
          )}
        </ScrollContent>
      </TabScreenLayout>
    );
  },
);
