import { createContext } from 'react';

/** Reports the height of what sits above the tab bar, so that toasts clear it. */
export const ToastInsetContext = createContext<(height: number) => void>(
  () => {},
);
