import type { ReactElement } from 'react';
import { ListRow } from '../../components/controls/ListRow';
import { GroupHeading } from '../../components/display/GroupHeading';
import { RowsCard } from '../../components/layout/Card';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ScreenLayout } from '../../components/layout/ScreenLayout';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { DeleteAllDataRow } from './components/DeleteAllDataRow';
import { DisplaySection } from './components/DisplaySection';
import { RemindersSection } from './components/RemindersSection';
import { SyncSection } from './components/sync/SyncSection';

export function SettingsScreen(): ReactElement {
  const navigation = useAppNavigation();
  return (
    <ScreenLayout header={<ScreenHeader title="Settings" />}>
      <ScrollContent>
        <SyncSection />
        <DisplaySection />
        <RemindersSection />
        <GroupHeading title="Your data" />
        <RowsCard>
          <ListRow
            icon="export-variant"
            title="Export"
            detail="A zip of your batches, readings and photos"
            onPress={() => navigation.navigate('Export')}
          />
          <ListRow
            icon="backup-restore"
            title="Restore"
            detail="Bring back your data from an export"
            onPress={() => navigation.navigate('Restore')}
          />
          <DeleteAllDataRow />
        </RowsCard>
        <GroupHeading title="About" />
        <RowsCard>
          <ListRow
            icon="help-circle-outline"
            title="Composting help"
            onPress={() => navigation.navigate('Help')}
          />
          <ListRow
            icon="shield-check-outline"
            title="Privacy"
            onPress={() => navigation.navigate('Privacy')}
          />
        </RowsCard>
      </ScrollContent>
    </ScreenLayout>
  );
}
