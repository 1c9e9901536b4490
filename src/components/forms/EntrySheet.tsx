import type { ReactElement, ReactNode } from 'react';
import type { LogEntry } from '../../domain/log/logEntry';
import type { Project } from '../../domain/project/project';
import type { SchemaForm } from '../../hooks/forms/useSchemaForm';
import type { Timestamp } from '../../types/compost';
import { SheetLayout } from '../layout/SheetLayout';
import { DeleteEntryButton } from './DeleteEntryButton';
import { EntryTimeChip } from './EntryTimeChip';
import { FieldError } from './FieldError';
import { SubmitButton } from './SubmitButton';

interface EntrySheetProps<Values> {
  title: string;
  /** What the user calls the entry, such as "turn". */
  noun: string;
  project: Project;
  form: SchemaForm<Values>;
  timeField: {
    value: Timestamp | null;
    error?: string;
    onChange: (value: Timestamp) => void;
  };
  storedEntry?: LogEntry;
  children: ReactNode;
}

/** The sheet of a log entry's form, with its time, Save and Delete. */
export function EntrySheet<Values>({
  title,
  noun,
  project,
  form,
  timeField,
  storedEntry,
  children,
}: EntrySheetProps<Values>): ReactElement {
  return (
    <SheetLayout
      title={title}
      subtitle={project.name}
      headerAction={
        <EntryTimeChip earliestDate={project.startedAt} {...timeField} />
      }
      footer={
        <SubmitButton form={form}>
          {storedEntry && (
            <DeleteEntryButton
              entry={storedEntry}
              noun={noun}
              onDeleted={form.discardForm}
            />
          )}
        </SubmitButton>
      }
    >
      <FieldError error={timeField.error} />
      {children}
    </SheetLayout>
  );
}
