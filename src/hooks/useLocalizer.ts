import type { Localizer } from '../i18n/localizer';
import { selectLocalizer } from '../redux/selectors/localizer';
import { useAppSelector } from './useAppStore';

export const useLocalizer = (): Localizer => useAppSelector(selectLocalizer);
