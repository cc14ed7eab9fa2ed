import { useLinkTo } from '@react-navigation/native';
import { useEffect } from 'react';
import {
  appStateChanged,
  selectPendingLink,
} from '../../redux/slices/appSlice';
import { useAppDispatch, useAppSelector } from '../useAppStore';

/** Opens the route of a tapped notification once navigation is ready. */
export const usePendingLink = (): void => {
  const pendingLink = useAppSelector(selectPendingLink);
  const dispatch = useAppDispatch();
  const linkTo = useLinkTo();

  useEffect(() => {
    if (pendingLink !== null) {
      dispatch(appStateChanged({ pendingLink: null }));
      linkTo(`/${pendingLink}`);
    }
  }, [dispatch, linkTo, pendingLink]);
};
