import { usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';
import type { ImportPlan } from '../../domain/import/planImport';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppStores } from '../../hooks/useAppStores';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import type { ImportSource } from '../../stores/import/ImportStore';

interface ImportSave {
  startSave: () => void;
  isSaving: boolean;
  /** Present once a save has run long enough to report progress. */
  savedFraction?: number;
}

/** Saves `plan`, then closes the screen. It cannot be left in between. */
export function useImportSave(
  source: ImportSource,
  plan: ImportPlan,
): ImportSave {
  const { csvImport, feedback } = useAppStores();
  const navigation = useAppNavigation();
  const [savedFraction, setSavedFraction] = useState<number>();
  const isSaved = useRef(false);
  const { runAction, isRunning } = useAsyncAction(async () => {
    try {
      await csvImport.saveImport(source, plan, setSavedFraction);
    } catch (error) {
      setSavedFraction(undefined);
      throw error;
    }
    isSaved.current = true;
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  });
  usePreventRemove(isRunning, ({ data }) => {
    if (isSaved.current) {
      navigation.dispatch(data.action);
    } else {
      feedback.showError('Wait for the import to finish.');
    }
  });
  return { startSave: runAction, isSaving: isRunning, savedFraction };
}
