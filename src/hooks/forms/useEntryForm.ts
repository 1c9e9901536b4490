import type { FormDefinition } from '../../domain/forms/formDefinition';
import type { LogKind, RecordBody } from '../../domain/records/recordKinds';
import type { UndoAction } from '../../stores/FeedbackStore';
import { pickChangedFields } from '../../utils/pickChangedFields';
import { useAppNavigation } from '../useAppNavigation';
import { useAppStores } from '../useAppStores';
import { type SchemaForm, useSchemaForm } from './useSchemaForm';

interface EntryFormOptions<Values, Kind extends LogKind> {
  definition: FormDefinition<Values, RecordBody<Kind>>;
  /** The entry to edit. Without it, the form calls `addEntry`. */
  storedEntry?: RecordBody<Kind> & {
    kind: Kind;
    id: string;
    projectId: string;
  };
  addEntry?: (body: RecordBody<Kind>) => Promise<UndoAction>;
  confirmationText: string;
}

/** A form that adds or edits one log entry, then closes its screen. */
export function useEntryForm<Values extends object, Kind extends LogKind>({
  definition,
  storedEntry,
  addEntry,
  confirmationText,
}: EntryFormOptions<Values, Kind>): SchemaForm<Values> {
  const { feedback, logs } = useAppStores();
  const navigation = useAppNavigation();
  return useSchemaForm({
    definition,
    async onSave(body) {
      if (!storedEntry) {
        return addEntry?.(body);
      }
      await logs.updateEntry<Kind>(
        storedEntry,
        pickChangedFields(body, storedEntry),
      );
      return undefined;
    },
    onSaved(undoAction) {
      navigation.goBack();
      feedback.showConfirmation(confirmationText, undoAction);
    },
  });
}
