import { RUN_ID } from '../navigation/specialDetailIds';
import { useOpenInTab } from './useOpenInTab';

/** Returns a function that opens the Run screen from any tab. */
export const useOpenRun = (): (() => void) => {
  const openInTab = useOpenInTab();
  return () => openInTab('Special', { id: RUN_ID });
};
