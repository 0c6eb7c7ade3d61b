import { createContext, useContext } from 'react';

import type { LocalData } from './localData';

export const LocalDataContext = createContext<LocalData | null>(null);

export function useLocalData(): LocalData {
  const localData = useContext(LocalDataContext);
  if (!localData) {
    throw new Error('useLocalData must be called inside LocalDataProvider');
  }
  return localData;
}
