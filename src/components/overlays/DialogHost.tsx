import {
  type ReactElement,
  type ReactNode,
  useEffect,
  useMemo,
  useState,
} from 'react';
import { Keyboard, View } from 'react-native';
import { type Dialogs, DialogsContext } from '../../hooks/dialogs/useDialogs';
import { useHardwareBack } from '../../hooks/useHardwareBack';
import { layoutStyles } from '../layout/layoutStyles';
import { ConfirmationDialog } from './ConfirmationDialog';
import { MenuSheet } from './MenuSheet';

interface Overlay {
  element: ReactElement;
  onCancel: () => void;
}

/**
 * Draws one screen's dialogs and menus as ordinary views. A `Modal` is not
 * used, because iOS cannot present a second one while the first is closing.
 */
export function DialogHost({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const [overlay, setOverlay] = useState<Overlay>();

  const dialogs = useMemo<Dialogs>(
    () => ({
      requestConfirmation: (options) =>
        new Promise((resolve) => {
          const closeDialog = (isConfirmed: boolean): void => {
            setOverlay(undefined);
            resolve(isConfirmed);
          };
          const onCancel = (): void => closeDialog(false);
          setOverlay({
            element: (
              <ConfirmationDialog
                {...options}
                onConfirm={() => closeDialog(true)}
                onCancel={onCancel}
              />
            ),
            onCancel,
          });
        }),
      showMenu: (options) => {
        const onCancel = (): void => setOverlay(undefined);
        setOverlay({
          element: <MenuSheet {...options} onClose={onCancel} />,
          onCancel,
        });
      },
    }),
    [],
  );

  useHardwareBack(overlay?.onCancel);
  useEffect(() => {
    if (overlay) {
      Keyboard.dismiss();
    }
  }, [overlay]);

  return (
    <DialogsContext value={dialogs}>
      <View
        aria-hidden={overlay !== undefined}
        collapsable={false}
        style={layoutStyles.fill}
      >
        {children}
      </View>
      {overlay?.element}
    </DialogsContext>
  );
}
