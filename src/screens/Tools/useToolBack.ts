import { useNavigation } from '@react-navigation/native';
import { useBackAction } from '../../hooks/useBackAction';

/** A tool page's back action; absent when the list of tools is beside it. */
export const useToolBack = () => useBackAction(useNavigation().goBack);
