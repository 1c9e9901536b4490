import type { ReactElement } from 'react';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { BottomSheet, type BottomSheetProps } from '../overlays/BottomSheet';
import { Snackbar } from '../overlays/Snackbar';

/** The layout of a screen that is registered with `SHEET_OPTIONS`. */
export function SheetLayout(
  props: Omit<BottomSheetProps, 'onClose'>,
): ReactElement {
  const navigation = useAppNavigation();
  return (
    <>
      <BottomSheet {...props} onClose={() => navigation.goBack()} />
      <Snackbar edge="top" />
    </>
  );
}
