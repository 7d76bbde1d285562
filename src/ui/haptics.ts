import { createContext, useContext } from 'react';

export const SelectionHapticContext = createContext<() => void>(() => undefined);

export function useSelectionHaptic(): () => void {
  return useContext(SelectionHapticContext);
}
