import type { ReactElement } from 'react';
import { TopicCard } from '../../components/display/TopicCard';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ScreenLayout } from '../../components/layout/ScreenLayout';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { PRIVACY_TOPICS } from '../../data/helpText';

export function PrivacyScreen(): ReactElement {
  return (
    <ScreenLayout header={<ScreenHeader title="Privacy" />}>
      <ScrollContent>
        {PRIVACY_TOPICS.map((topic) => (
          <TopicCard key={topic.title} color="statusOk" {...topic} />
        ))}
      </ScrollContent>
    </ScreenLayout>
  );
}
