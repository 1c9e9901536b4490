import type { ReactElement } from 'react';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ScreenLayout } from '../../components/layout/ScreenLayout';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { DisplaySection } from './components/DisplaySection';

export function SettingsScreen(): ReactElement {
  return (
    <ScreenLayout header={<ScreenHeader title="Settings" />}>
      <ScrollContent>
        <DisplaySection />
      </ScrollContent>
    </ScreenLayout>
  );
}
