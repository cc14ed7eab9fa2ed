import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { showToast } from '../components/Toast/showToast';
import { toIsoDate } from '../domain/time/dayNumber';
import { selectIsForeground } from '../redux/slices/appSlice';
import { selectSunTimes } from '../redux/slices/deviceSlice';
import { refreshSunTimes, requestLocation } from '../redux/thunks/sunTimes';
import { useAppDispatch, useAppSelector } from './useAppStore';
import { useLocalizer } from './useLocalizer';

/** Today's sun times. Location is read only while the calling screen is visible. */
export const useSunTimes = () => {
  const dispatch = useAppDispatch();
  const { t, today, zone } = useLocalizer();
  const cached = useAppSelector(selectSunTimes);
  const isForeground = useAppSelector(selectIsForeground);
  const isVisible = useIsFocused() && isForeground;
  const [hasPermission, setHasPermission] = useState<boolean | null>(null);

  useEffect(() => {
    if (isVisible) {
      dispatch(refreshSunTimes()).then(setHasPermission);
    }
  }, [dispatch, isVisible, today, zone]);

  const enableLocation = async () => {
    if ((await dispatch(requestLocation())) === 'blocked') {
      showToast(t('today.sun.blocked'), {
        label: t('today.sun.openSettings'),
        onPress: enableLocation,
      });
    }
    setHasPermission(await dispatch(refreshSunTimes()));
  };

  return {
    sunTimes: cached?.date === toIsoDate(today) ? cached : null,
    needsPermission: hasPermission === false,
    enableLocation,
  };
};
