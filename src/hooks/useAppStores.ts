import { createContext, useContext } from 'react';
import type { AppStores } from '../stores/createAppStores';

export const AppStoresContext = createContext<AppStores | undefined>(undefined);

export function useAppStores(): AppStores {
  const stores = useContext(AppStoresContext);
  if (!stores) {
    throw new Error('useAppStores was called outside AppStoresContext');
  }
  return stores;
}
