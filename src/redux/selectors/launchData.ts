import type { LaunchData } from '../../types/userData';
import type { RootState } from '../types';

export const selectLaunchData = (state: RootState): LaunchData => ({
  countdowns: state.countdowns,
  memoryItems: state.memoryItems,
  specialPlans: state.specialPlans,
  tasks: state.tasks,
  settings: state.settings,
  activeSession: state.sessions.active,
});
