import type { ReactElement } from 'react';
import { AdviceCard } from '../../components/display/AdviceCard';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ScreenLayout } from '../../components/layout/ScreenLayout';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { PRIVACY_TOPICS } from '../../data/helpText';

export function PrivacyScreen(): ReactElement {
  return (
    <ScreenLayout header={<ScreenHeader title="Privacy" />}>
      <ScrollContent>
        {PRIVACY_TOPICS.map((topic) => (
          <AdviceCard key={topic.title} color="statusOk" {...topic} />
        ))}
      </ScrollContent>
    </ScreenLayout>
  );
}
