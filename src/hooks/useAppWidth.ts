import { createContext, useContext } from 'react';
import { WIDE_LAYOUT_MIN_WIDTH } from '../constants/metrics';

export const AppWidthContext = createContext(0);

/** The width of the root view. It follows rotation and split screen. */
export const useAppWidth = (): number => useContext(AppWidthContext);

export const useIsWide = (): boolean => useAppWidth() >= WIDE_LAYOUT_MIN_WIDTH;
