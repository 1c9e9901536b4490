import type { ReactElement } from 'react';
import { ReminderPermissionCard } from '../../../components/states/ReminderPermissionCard';
import { canLogTurn, type Project } from '../../../domain/project/project';

function describeReminderTrigger(project: Project): string {
  if (canLogTurn(project)) {
    return 'is due for a turn or a reading';
  }
  return project.method === 'bokashi' && project.phase === 'active'
    ? 'is due for a check or has fermented'
    : 'is due for a reading';
}

export function ReminderPrompt({
  project,
}: {
  project: Project;
}): ReactElement | null {
  if (project.phase === 'finished') {
    return null;
  }
  return (
    <ReminderPermissionCard
      reason={`Tilth can tell you when this batch ${describeReminderTrigger(project)}, at an hour that you choose.`}
      isDismissible
    />
  );
}
