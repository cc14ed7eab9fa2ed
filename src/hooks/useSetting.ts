import { selectSettings } from '../redux/slices/settingsSlice';
import { updateSettings } from '../redux/thunks/settings';
import type { Settings } from '../types/settings';
import { useAppSelector } from './useAppStore';
import { useChangeRunner } from './useChangeRunner';

/** One setting's stored value, and a function that saves a new one. */
export const useSetting = <Name extends keyof Settings>(name: Name) => {
  const value = useAppSelector(state => selectSettings(state)[name]);
  const { runChange } = useChangeRunner();
  const saveValue = (newValue: Settings[Name]) =>
    runChange(updateSettings({ [name]: newValue }));
  return [value, saveValue] as const;
};
