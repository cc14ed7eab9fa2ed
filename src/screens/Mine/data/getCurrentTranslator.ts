import type { Translate } from '../../../i18n/translator';
import { selectLocalizer } from '../../../redux/selectors/localizer';
import type { AppThunk } from '../../../redux/types';

/** An import or a wipe can change the language that the handler's `t` was bound to. */
export const getCurrentTranslator = (): AppThunk<Translate> => (_, getState) =>
  selectLocalizer(getState()).t;
