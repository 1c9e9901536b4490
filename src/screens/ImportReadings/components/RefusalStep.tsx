import type { ReactElement } from 'react';
import { ScrollContent } from '../../../components/layout/ScrollContent';
import { EmptyListMessage } from '../../../components/states/EmptyListMessage';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { ImportLayout } from './ImportLayout';
import { SelectFileButton } from './SelectFileButton';

interface RefusalStepProps {
  projectId: string;
  message: string;
}

export function RefusalStep({
  projectId,
  message,
}: RefusalStepProps): ReactElement {
  useAnnouncement(message);
  return (
    <ImportLayout footer={<SelectFileButton projectId={projectId} />}>
      <ScrollContent>
        <EmptyListMessage
          icon="file-alert-outline"
          title="This file can’t be imported"
          message={message}
        />
      </ScrollContent>
    </ImportLayout>
  );
}
