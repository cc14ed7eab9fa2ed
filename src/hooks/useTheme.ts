import { createContext, useContext } from 'react';
import { createTheme, type Theme } from '../constants/theme';

export const ThemeContext = createContext(createTheme(false, 'M'));

export const useTheme = (): Theme => useContext(ThemeContext);
