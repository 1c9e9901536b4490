import { type ReactElement, useLayoutEffect } from 'react';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppStores } from '../../hooks/useAppStores';
import { BottomSheet, type BottomSheetProps } from '../overlays/BottomSheet';
import { Snackbar } from '../overlays/Snackbar';

/** The layout of a screen that is registered with `SHEET_OPTIONS`. */
export function SheetLayout(
  props: Omit<BottomSheetProps, 'onClose'>,
): ReactElement {
  const { feedback } = useAppStores();
  const navigation = useAppNavigation();
  // The previous screen's Undo would appear to belong to this sheet.
  useLayoutEffect(() => feedback.dismissMessage(), [feedback]);
  return (
    <>
      <BottomSheet {...props} onClose={() => navigation.goBack()} />
      <Snackbar edge="top" />
    </>
  );
}
