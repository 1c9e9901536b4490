import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { GroupHeading } from '../../components/display/GroupHeading';
import { TopicCard } from '../../components/display/TopicCard';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ScreenLayout } from '../../components/layout/ScreenLayout';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { METHOD_INTRODUCTIONS, TECHNIQUE_TOPICS } from '../../data/helpText';
import { METHOD_LABELS } from '../../data/labels';
import { describeMethod } from '../../domain/project/describeMethod';
import { useAppStores } from '../../hooks/useAppStores';
import { METHODS } from '../../types/compost';

export const HelpScreen = observer(function HelpScreen(): ReactElement {
  const { format } = useAppStores().preferences;
  return (
    <ScreenLayout header={<ScreenHeader title="Composting help" />}>
      <ScrollContent>
        <GroupHeading title="The basics" />
        {TECHNIQUE_TOPICS.map((topic) => (
          <TopicCard key={topic.title} color="primaryAction" {...topic} />
        ))}
        <GroupHeading title="The six methods" />
        {METHODS.map((method) => (
          <TopicCard
            key={method}
            icon={METHOD_LABELS[method].icon}
            color={method}
            title={METHOD_LABELS[method].name}
            body={`${METHOD_INTRODUCTIONS[method]} ${describeMethod(method, format)}`}
          />
        ))}
      </ScrollContent>
    </ScreenLayout>
  );
});
