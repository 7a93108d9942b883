import { createContext, useContext } from 'react';

import type { WriteControls } from '../store/persistence';

export const WriteControlsContext = createContext<WriteControls | null>(null);

export function useWriteControls(): WriteControls {
  const writeControls = useContext(WriteControlsContext);
  if (writeControls === null) {
    throw new Error('useWriteControls requires a WriteControlsContext provider');
  }
  return writeControls;
}
