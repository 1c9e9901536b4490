import type { ReactElement } from 'react';
import { ActionButton } from '../../../components/controls/ActionButton';
import { LabeledProgress } from '../../../components/display/LabeledProgress';
import { ScrollContent } from '../../../components/layout/ScrollContent';
import { EmptyListMessage } from '../../../components/states/EmptyListMessage';
import { useAppStores } from '../../../hooks/useAppStores';
import { ImportLayout } from './ImportLayout';

interface ProgressStepProps {
  fileName: string;
  /** From 0 to 1. */
  fraction: number;
}

export function ProgressStep({
  fileName,
  fraction,
}: ProgressStepProps): ReactElement {
  const { csvImport } = useAppStores();
  return (
    <ImportLayout
      footer={
        <>
          <LabeledProgress
            text="Reading the file…"
            label="Import progress"
            fraction={fraction}
          />
          <ActionButton
            label="Cancel"
            emphasis="tonal"
            onPress={() => csvImport.discardFile()}
          />
        </>
      }
    >
      <ScrollContent>
        <EmptyListMessage
          icon="file-search-outline"
          title={fileName}
          message="Nothing is added until you have seen the preview."
        />
      </ScrollContent>
    </ImportLayout>
  );
}
