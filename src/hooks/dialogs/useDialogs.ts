import { createContext, useContext } from 'react';
import type { IconName } from '../../types/icon';

export interface ConfirmationOptions {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  /** Defaults to true. */
  isDestructive?: boolean;
}

export interface MenuItem {
  label: string;
  detail?: string;
  icon?: IconName;
  isSelected?: boolean;
  isDestructive?: boolean;
  onPress: () => void;
}

export interface MenuOptions {
  title: string;
  items: MenuItem[];
}

export interface Dialogs {
  /** Resolves to false if the user cancels. */
  requestConfirmation: (options: ConfirmationOptions) => Promise<boolean>;
  showMenu: (options: MenuOptions) => void;
}

export const DialogsContext = createContext<Dialogs | undefined>(undefined);

export function useDialogs(): Dialogs {
  const dialogs = useContext(DialogsContext);
  if (!dialogs) {
    throw new Error('useDialogs was called outside DialogHost');
  }
  return dialogs;
}
