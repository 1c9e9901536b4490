import type { ReactElement } from 'react';
import { ActionButton } from '../../../components/controls/ActionButton';
import { LabeledProgress } from '../../../components/indicators/LabeledProgress';
import { ScrollContent } from '../../../components/layout/ScrollContent';
import { EmptyListMessage } from '../../../components/states/EmptyListMessage';
import { useAppStores } from '../../../hooks/useAppStores';
import { ImportLayout } from './ImportLayout';

const STAGE_CONTENT = {
  reading: {
    icon: 'file-search-outline',
    text: 'Reading the file…',
    message: 'Nothing is added until you have seen the preview.',
  },
  saving: {
    icon: 'file-import-outline',
    text: 'Saving the readings…',
    message: 'Keep Tilth open until this finishes.',
  },
} as const;

interface ProgressStepProps {
  stage: keyof typeof STAGE_CONTENT;
  fileName: string;
  /** From 0 to 1. */
  fraction: number;
}

export function ProgressStep({
  stage,
  fileName,
  fraction,
}: ProgressStepProps): ReactElement {
  const { csvImport } = useAppStores();
  const { icon, text, message } = STAGE_CONTENT[stage];
  return (
    <ImportLayout
      footer={
        <>
          <LabeledProgress
            text={text}
            label="Import progress"
            fraction={fraction}
          />
          {stage === 'reading' && (
            <ActionButton
              label="Cancel"
              emphasis="tonal"
              onPress={() => csvImport.discardFile()}
            />
          )}
        </>
      }
    >
      <ScrollContent>
        <EmptyListMessage icon={icon} title={fileName} message={message} />
      </ScrollContent>
    </ImportLayout>
  );
}
