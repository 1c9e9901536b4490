import { useState } from 'react';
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

/** Saves `plan`, then closes the screen. */
export function useImportSave(
  source: ImportSource,
  plan: ImportPlan,
): ImportSave {
  const { csvImport } = useAppStores();
  const navigation = useAppNavigation();
  const [savedFraction, setSavedFraction] = useState<number>();
  const { runAction, isRunning } = useAsyncAction(async () => {
    try {
      await csvImport.saveImport(source, plan, setSavedFraction);
    } catch (error) {
      setSavedFraction(undefined);
      throw error;
    }
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  });
  return { startSave: runAction, isSaving: isRunning, savedFraction };
}
