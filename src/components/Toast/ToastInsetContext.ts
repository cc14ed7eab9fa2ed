import { createContext, type Dispatch, type SetStateAction } from 'react';

/** Updates the extra distance between toasts and the bottom of the app. */
export const ToastInsetContext = createContext<
  Dispatch<SetStateAction<number>>
>(() => {});
