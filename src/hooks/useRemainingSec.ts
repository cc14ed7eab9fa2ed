import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useReducer } from 'react';
import { getRemainingSec, isRunning } from '../domain/special/session';
import { selectIsForeground } from '../redux/slices/appSlice';
import { startSessionTicks } from '../redux/thunks/sessionTicks';
import type { SpecialSession } from '../types/special';
import { useAppDispatch, useAppSelector } from './useAppStore';
import { useServices } from './useServices';

/**
 * The seconds left in the phase, read from the clock. The calling component
 * re-renders every second while it is focused and the app is in the foreground.
 */
export const useRemainingSec = (session: SpecialSession): number => {
  const { clock } = useServices();
  const dispatch = useAppDispatch();
  const isForeground = useAppSelector(selectIsForeground);
  const [, requestRender] = useReducer((count: number) => count + 1, 0);

  useFocusEffect(
    useCallback(() => {
      if (!isForeground || !isRunning(session)) {
        return undefined;
      }
      requestRender();
      return dispatch(startSessionTicks(requestRender));
    }, [dispatch, isForeground, session]),
  );

  return getRemainingSec(session, clock.getNow());
};
