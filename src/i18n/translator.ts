import 'intl-pluralrules';
import { createInstance, type TFunction } from 'i18next';
import type { Language } from '../types/settings';
import { backup } from './catalogs/backup';
import { calculators } from './catalogs/calculators';
import { calendar } from './catalogs/calendar';
import { checkup } from './catalogs/checkup';
import { common } from './catalogs/common';
import { countdowns } from './catalogs/countdowns';
import { library } from './catalogs/library';
import { mine } from './catalogs/mine';
import { notifications } from './catalogs/notifications';
import { review } from './catalogs/review';
import { shell } from './catalogs/shell';
import { special } from './catalogs/special';
import { tasks } from './catalogs/tasks';
import { today } from './catalogs/today';
import { tools } from './catalogs/tools';
import { vip } from './catalogs/vip';

const CATALOGS = {
  backup,
  calculators,
  calendar,
  checkup,
  common,
  countdowns,
  library,
  mine,
  notifications,
  review,
  shell,
  special,
  tasks,
  today,
  tools,
  vip,
};

type Catalogs = typeof CATALOGS;

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: {
      translation: { [Area in keyof Catalogs]: Catalogs[Area]['en'] };
    };
  }
}

const getResources = (language: Language) => ({
  translation: Object.fromEntries(
    Object.entries(CATALOGS).map(([area, catalog]) => [
      area,
      catalog[language],
    ]),
  ),
});

const i18n = createInstance();
i18n.init({
  lng: 'en',
  fallbackLng: false,
  initAsync: false,
  interpolation: { escapeValue: false },
  resources: { en: getResources('en'), zh: getResources('zh') },
});

export type Translate = TFunction;

export const getTranslator = (language: Language): Translate =>
  i18n.getFixedT(language);
